import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {languages, type Language} from '@/domain/records/base';
import {
  chooseLanguage,
  chooseTheme,
} from '@/entities/session/model/preferences';
import {useSession, useUser} from '@/entities/session/model/sessionStore';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chips} from '@/shared/ui/Chips';
import {Page} from '@/shared/ui/Page';
import {Text} from '@/shared/ui/Text';
import {signOutSafely} from '../model/signOutSafely';

/** Each in its own words, so that a user finds theirs from any other. */
const languageNames: Record<Language, string> = {
  nl: 'Nederlands',
  fr: 'Français',
  en: 'English',
};

const themes = ['light', 'dark', 'system'] as const;

export function PreferencesScreen(): ReactNode {
  const {t} = useTranslation();
  const {language, theme, company} = useSession();
  const user = useUser();
  return (
    <Page>
      <Card title={t('preferences.language')}>
        <Chips
          label={t('preferences.language')}
          value={language}
          onChange={chooseLanguage}
          options={languages.map(value => ({
            value,
            label: languageNames[value],
            testID: `language-${value}`,
          }))}
        />
      </Card>
      <Card title={t('preferences.theme')}>
        <Chips
          label={t('preferences.theme')}
          value={theme}
          onChange={chooseTheme}
          options={themes.map(value => ({
            value,
            label: t(`preferences.themes.${value}`),
            testID: `theme-${value}`,
          }))}
        />
      </Card>
      <Card title={t('preferences.account')}>
        <View className="flex-row items-center gap-3">
          <Avatar name={user.displayName} />
          <View className="flex-1">
            <Text variant="strong">{user.displayName}</Text>
            <Text variant="caption" tone="muted">
              {user.email}
            </Text>
            <Text variant="caption" tone="muted">
              {company?.name}
            </Text>
          </View>
        </View>
        <Button
          testID="sign-out"
          tone="neutral"
          icon={LogOut}
          label={t('preferences.signOut')}
          onPress={signOutSafely}
        />
      </Card>
    </Page>
  );
}
