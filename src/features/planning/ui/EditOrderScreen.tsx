import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpenOrder} from '@/domain/company/orderProgress';
import {SaveButton} from '@/entities/fleet/ui/SaveButton';
import {stopTypeOptions} from '@/entities/order/model/stopTypeOptions';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chips} from '@/shared/ui/Chips';
import {Field} from '@/shared/ui/Field';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Page} from '@/shared/ui/Page';
import {Picker} from '@/shared/ui/Picker';
import {useOrderForm} from '../model/useOrderForm';

export function EditOrderScreen(): ReactNode {
  const {t} = useTranslation();
  const {form, order, deleted, heading, customers, withdraw} = useOrderForm();
  return (
    <Page footer={!deleted && <SaveButton form={form} />}>
      {deleted && <Banner tone="warning" message={t('planning.gone')} />}
      <Card title={heading}>
        <Picker
          {...form.choice('customerId')}
          label={t('orders.customer')}
          options={customers}
        />
        <FormTextField
          {...form.text('address')}
          label={t('orders.address')}
          hint={t('planning.addressHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          {...form.text('reference')}
          label={t('orders.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Field label={t('orders.type')}>
          <Chips
            {...form.choice('type')}
            label={t('orders.type')}
            options={stopTypeOptions()}
          />
        </Field>
        <FormTextField
          {...form.text('notes')}
          label={t('orders.notes')}
          multiline
        />
      </Card>
      {order && isOpenOrder(order) && (
        <Button
          testID="cancel-order"
          tone="neutral"
          label={t('planning.cancel.action')}
          onPress={() => withdraw('cancel', order.id)}
        />
      )}
      {order && (
        <Button
          testID="delete-order"
          tone="danger"
          variant="soft"
          label={t('planning.delete.action')}
          onPress={() => withdraw('delete', order.id)}
        />
      )}
    </Page>
  );
}
