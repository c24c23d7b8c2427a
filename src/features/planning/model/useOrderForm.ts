import {useTranslation} from 'react-i18next';
import type {Order} from '@/domain/company/records';
import {orderSchema, type OrderFields} from '@/domain/company/schemas';
import {queueCall, type Call} from '@/entities/fleet/model/queueCall';
import {useCallForm, type CallForm} from '@/entities/fleet/model/useCallForm';
import {useFleetOptions} from '@/entities/fleet/model/useFleetOptions';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {formatDay} from '@/shared/i18n/format';
import {useRouteParams} from '@/shared/navigation/routes';
import {askToConfirm} from '@/shared/ui/confirm';
import type {Option} from '@/shared/ui/option';

const blank: OrderFields = {
  customerId: null,
  address: '',
  reference: '',
  type: 'delivery',
  notes: null,
};

type Withdrawal = 'cancel' | 'delete';

const withdrawals: Record<Withdrawal, (id: string) => Call> = {
  cancel: id => ({
    kind: 'saveOrder',
    input: {id, isNew: false, fields: {status: 'cancelled'}},
  }),
  delete: id => ({kind: 'deleteOrder', input: {id}}),
};

interface OrderForm {
  form: CallForm<OrderFields>;
  order: Order | undefined;
  deleted: boolean;
  heading: string;
  customers: Option<string | null>[];
  withdraw: (how: Withdrawal, id: string) => Promise<void>;
}

export function useOrderForm(): OrderForm {
  const {t} = useTranslation();
  const {date, driverId, orderId} = useRouteParams<'EditOrder'>();
  const order = useRecord('orders', orderId);
  const driver = useRecord('users', driverId);
  const customers = useFleetOptions('customers', order?.customerId);
  const form = useCallForm({
    schema: orderSchema,
    blank,
    record: order,
    toCall: save => ({
      kind: 'saveOrder',
      input: save.isNew
        ? {...save, fields: {...save.fields, date, driverId}}
        : save,
    }),
  });

  return {
    form,
    order,
    deleted: !!orderId && !order,
    heading: `${driver?.displayName} · ${formatDay(date)}`,
    customers: [{value: null, label: t('planning.noCustomer')}, ...customers],
    async withdraw(how, id) {
      const confirmed = await askToConfirm({
        title: t(`planning.${how}.title`),
        message: t(`planning.${how}.message`),
        confirmLabel: t(`planning.${how}.action`),
        cancelLabel: t('planning.keep'),
        tone: 'danger',
      });
      if (confirmed && (await queueCall(withdrawals[how](id)))) form.leave();
    },
  };
}
