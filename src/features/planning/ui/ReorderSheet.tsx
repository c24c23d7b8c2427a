import {isEqual} from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order, User} from '@/domain/company/records';
import type {LocalDate} from '@/domain/records/base';
import {queueCall} from '@/entities/fleet/model/queueCall';
import {FormSheet} from '@/entities/fleet/ui/FormSheet';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';

interface Props {
  driver: User;
  date: LocalDate;
  /** Read once: a colleague's change never moves a row under the finger. */
  planned: Order[];
  onClose: () => void;
}

/** All moves are saved as one call, so that the driver is notified once. */
export function ReorderSheet({
  driver,
  date,
  planned,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const [opened] = useState(planned);
  const [orders, setOrders] = useState(planned);
  const isDirty = !isEqual(orders, opened);

  function move(from: number, to: number): void {
    const moved = [...orders];
    moved.splice(to, 0, ...moved.splice(from, 1));
    setOrders(moved);
  }

  async function save(): Promise<void> {
    const input = {
      driverId: driver.id,
      date,
      orderIds: orders.map(({id}) => id),
    };
    if (!isDirty || (await queueCall({kind: 'reorderOrders', input})))
      onClose();
  }

  return (
    <FormSheet
      title={t('planning.reorder', {name: driver.displayName})}
      saveLabel={t('common.save')}
      form={{isDirty, save, saving: false}}
      onClose={onClose}>
      {orders.map(({id, address, reference}, index) => (
        <View
          key={id}
          className="flex-row items-center rounded-xl bg-sunken py-1 pl-3">
          <Text variant="strong" tone="brand" className="min-w-7">
            {index + 1}
          </Text>
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {reference}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {address}
            </Text>
          </View>
          <IconButton
            icon={ArrowUp}
            label={t('planning.moveUp', {reference})}
            disabled={index === 0}
            onPress={() => move(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('planning.moveDown', {reference})}
            disabled={index === orders.length - 1}
            onPress={() => move(index, index + 1)}
          />
        </View>
      ))}
    </FormSheet>
  );
}
