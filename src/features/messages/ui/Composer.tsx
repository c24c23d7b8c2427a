import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  TextInput,
  View,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import {useUser} from '@/entities/session/model/sessionStore';
import {useColors, useScheme} from '@/shared/theme/useColors';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {lengthErrorOf} from '../model/lengthError';
import {useComposer} from '../model/useComposer';
import {QuickReplies} from './QuickReplies';

/** At a desk, Enter sends and Shift+Enter starts a new line. */
const sendOnEnter = (send: () => void): TextInputProps['onKeyPress'] =>
  Platform.select({
    web: (event: TextInputKeyPressEvent) => {
      const {key, shiftKey, isComposing}: Partial<KeyboardEvent> =
        event.nativeEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  });

export const Composer = memo(function Composer({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const {role} = useUser();
  const {text, hasDraft, type, send} = useComposer(conversationId);
  const error = lengthErrorOf(text);
  return (
    <View className="gap-2 py-2">
      {role === 'driver' && !hasDraft && (
        <QuickReplies conversationId={conversationId} />
      )}
      {!!error && (
        <Text role="alert" variant="label" tone="danger" className="px-4">
          {error}
        </Text>
      )}
      <View className="flex-row items-end gap-2 px-3">
        <TextInput
          testID="message-input"
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          cursorColor={colors['brand-ink']}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={type}
          onKeyPress={sendOnEnter(send)}
          className="max-h-[136px] min-h-12 min-w-0 flex-1 rounded-3xl border border-outline bg-card px-4 py-3 text-[1rem] text-ink web:leading-snug web:[field-sizing:content]"
        />
        <IconButton
          testID="message-send"
          icon={SendHorizontal}
          on="brand"
          className="bg-brand"
          label={t('chat.send')}
          onPress={send}
        />
      </View>
    </View>
  );
});
