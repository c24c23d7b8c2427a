import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {roles, type Role, type User} from '@/domain/company/records';
import {loginSchema, userSchema} from '@/domain/company/schemas';
import {useCallForm, type Choice} from '@/entities/fleet/model/useCallForm';
import {SaveButton} from '@/entities/fleet/ui/SaveButton';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chips} from '@/shared/ui/Chips';
import {Field} from '@/shared/ui/Field';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Page} from '@/shared/ui/Page';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {ValueRow} from '@/shared/ui/ValueRow';
import {PasswordField} from './PasswordField';
import {PasswordSheet} from './PasswordSheet';

const nameInput = {autoCapitalize: 'words', autoCorrect: false} as const;

function RoleFields({
  role,
  isAdmin,
}: {
  role: Choice<Role>;
  isAdmin: Choice<boolean>;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Field label={t('admin.role')}>
        <Chips
          {...role}
          label={t('admin.role')}
          options={roles.map(value => ({
            value,
            label: t(`admin.roles.${value}`),
          }))}
        />
      </Field>
      {role.value === 'manager' && (
        <SwitchRow
          {...isAdmin}
          label={t('admin.roles.admin')}
          hint={t('admin.adminHint')}
        />
      )}
    </>
  );
}

function NewUserForm(): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema: loginSchema,
    blank: {
      displayName: '',
      email: '',
      password: '',
      role: 'driver',
      isAdmin: false,
    },
    toCall: ({id}, {password, ...fields}) => ({
      kind: 'createUser',
      input: {id, fields, password},
    }),
  });
  return (
    <Page footer={<SaveButton form={form} />}>
      <Card>
        <FormTextField
          {...form.text('displayName')}
          {...nameInput}
          label={t('admin.name')}
        />
        <FormTextField
          {...form.text('email')}
          label={t('admin.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <PasswordField {...form.text('password')} />
        <RoleFields
          role={form.choice('role')}
          isAdmin={form.choice('isAdmin')}
        />
      </Card>
    </Page>
  );
}

function ExistingUserForm({user}: {user: User}): ReactNode {
  const {t} = useTranslation();
  const [settingPassword, setSettingPassword] = useState(false);
  const form = useCallForm({
    schema: userSchema,
    record: user,
    toCall: ({id, fields}) => ({kind: 'updateUser', input: {id, fields}}),
  });
  return (
    <Page footer={<SaveButton form={form} />}>
      <Card>
        <FormTextField
          {...form.text('displayName')}
          {...nameInput}
          label={t('admin.name')}
        />
        <RoleFields
          role={form.choice('role')}
          isAdmin={form.choice('isAdmin')}
        />
      </Card>
      <Card>
        <ValueRow label={t('admin.email')} value={user.email} />
        <SwitchRow
          {...form.choice('active')}
          label={t('admin.active')}
          hint={t('admin.activeHint')}
        />
        <Button
          testID="set-password"
          tone="neutral"
          icon={KeyRound}
          label={t('admin.setPassword')}
          onPress={() => setSettingPassword(true)}
        />
      </Card>
      {settingPassword && (
        <PasswordSheet
          userId={user.id}
          onClose={() => setSettingPassword(false)}
        />
      )}
    </Page>
  );
}

export function UserForm({id}: {id?: string}): ReactNode {
  const user = useRecord('users', id);
  return user ? <ExistingUserForm user={user} /> : <NewUserForm />;
}
