import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MissingField} from '@/domain/day/records';
import {Icon} from '@/shared/ui/Icon';
import {Pill} from '@/shared/ui/Pill';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {RailLine} from './RailLine';

interface Props {
  fields: readonly MissingField[];
  onFill?: (field: MissingField) => void;
}

export function MissingFields({fields, onFill}: Props): ReactNode {
  const {t} = useTranslation();
  if (fields.length === 0) return null;
  return (
    <RailLine>
      <View className="flex-row flex-wrap gap-1.5 pb-3">
        {fields.map(field => {
          const label = t(`sheet.missing.${field}`);
          const testID = `missing-${field}`;
          return onFill ? (
            <Tappable
              key={field}
              testID={testID}
              className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-xl bg-warning-soft px-3 py-1"
              onPress={() => onFill(field)}>
              <Icon as={Plus} size={16} tone="warning" />
              <Text variant="label" tone="warning" className="shrink">
                {label}
              </Text>
            </Tappable>
          ) : (
            <Pill
              key={field}
              testID={testID}
              tone="warning"
              icon={TriangleAlert}
              label={label}
            />
          );
        })}
      </View>
    </RailLine>
  );
}
