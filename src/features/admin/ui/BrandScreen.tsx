import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Company} from '@/domain/company/records';
import {brandSchema} from '@/domain/company/schemas';
import {useCallForm} from '@/entities/fleet/model/useCallForm';
import {SaveButton} from '@/entities/fleet/ui/SaveButton';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {textColorOn} from '@/shared/theme/palette';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/FormTextField';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Page} from '@/shared/ui/Page';
import {Text} from '@/shared/ui/Text';
import {ColorWheel} from './ColorWheel';

function BrandForm({company}: {company: Company}): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema: brandSchema,
    record: company,
    toCall: (_, input) => ({kind: 'saveBrand', input}),
  });
  const {value, onChange} = form.choice('brandColor');
  const typed = {brandColor: value};
  const {brandColor} = brandSchema.isValidSync(typed)
    ? brandSchema.cast(typed)
    : company;

  return (
    <Page footer={<SaveButton form={form} />}>
      <Card>
        <View
          className="rounded-xl px-4 py-3"
          style={{backgroundColor: brandColor}}>
          <Text
            variant="title"
            className="text-center"
            style={{color: textColorOn(brandColor)}}>
            {company.name}
          </Text>
        </View>
        <ColorWheel color={brandColor} onPick={onChange} />
        <FormTextField
          {...form.text('brandColor')}
          label={t('admin.brand.code')}
          hint={t('admin.brand.hint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </Page>
  );
}

export function BrandScreen(): ReactNode {
  const company = useRecord('companies', useActor().companyId);
  return company ? <BrandForm company={company} /> : <LoadingState />;
}
