import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isFormKind} from '@/domain/day/kinds';
import type {Activity} from '@/domain/day/records';
import {ActionTile, type TileLook} from '@/entities/workday/ui/ActionTile';
import {activityIcons} from '@/entities/workday/ui/activityIcons';
import {ActivityToggle, startOf} from '@/entities/workday/ui/ActivityToggle';
import {TileGrid} from '@/entities/workday/ui/TileGrid';
import {useAppNavigation, type StackRoutes} from '@/shared/navigation/routes';

const KINDS = [
  'load',
  'unload',
  'wait',
  'refuel',
  'trailer_swap',
  'truck_swap',
  'wash',
  'tank_cleaning',
] as const;

const FormTile = memo(function FormTile({
  kind,
  ...tile
}: TileLook & StackRoutes['LogActivity']): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <ActionTile
      {...tile}
      icon={activityIcons[kind]}
      label={t(`day.kind.${kind}`)}
      onPress={() => navigate('LogActivity', {kind})}
    />
  );
});

interface Props {
  running: Activity | undefined;
  hasTankCleaning: boolean;
}

export const ActivityGrid = memo(function ActivityGrid({
  running,
  hasTankCleaning,
}: Props): ReactNode {
  return (
    <TileGrid columns={3}>
      {KINDS.filter(kind => kind !== 'tank_cleaning' || hasTankCleaning).map(
        kind => {
          const tile = {
            testID: `activity-${kind}`,
            size: 'grid',
            tone: running?.kind === kind ? 'brand' : 'neutral',
            className: 'min-h-16 grow',
          } as const;
          return isFormKind(kind) ? (
            <FormTile key={kind} {...tile} kind={kind} />
          ) : (
            <ActivityToggle
              key={kind}
              {...tile}
              kind={kind}
              since={startOf(kind, running)}
            />
          );
        },
      )}
    </TileGrid>
  );
});
