import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MessageState} from '@/domain/chat/thread';
import {Icon} from '@/shared/ui/Icon';

const looks = {
  waiting: {as: Clock, tone: 'muted'},
  sent: {as: Check, tone: 'muted'},
  read: {as: CheckCheck, tone: 'info'},
  attention: {as: CircleAlert, tone: 'danger'},
} as const;

export function StateIcon({state}: {state: MessageState}): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.state.${state}`)}>
      <Icon size={16} {...looks[state]} />
    </View>
  );
}
