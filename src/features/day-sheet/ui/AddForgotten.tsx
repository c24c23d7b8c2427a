import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';

const additions = ['stop', 'break', 'traffic', 'activity'] as const;

export function AddForgotten({workdayId}: {workdayId: string}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Card className="p-4" title={t('sheet.forgot')}>
      <View className="flex-row flex-wrap gap-2">
        {additions.map(what => (
          <Button
            key={what}
            testID={`add-${what}`}
            variant="soft"
            icon={Plus}
            className="max-w-full grow basis-[8rem]"
            label={t(
              what === 'activity' ? 'stops.activity' : `day.kind.${what}`,
            )}
            onPress={() =>
              what === 'stop'
                ? navigate('EditStop', {workdayId})
                : navigate('EditActivity', {
                    workdayId,
                    kind: what === 'activity' ? undefined : what,
                  })
            }
          />
        ))}
      </View>
    </Card>
  );
}
