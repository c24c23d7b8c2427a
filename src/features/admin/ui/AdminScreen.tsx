import Palette from 'lucide-react-native/icons/palette';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {useAppNavigation, type AdminTable} from '@/shared/navigation/routes';
import {Card} from '@/shared/ui/Card';
import {ListGroup} from '@/shared/ui/ListGroup';
import {ListRow} from '@/shared/ui/ListRow';
import {Page} from '@/shared/ui/Page';
import {Text} from '@/shared/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';
import {useAdminList} from '../model/useAdminList';
import {tableIcons} from './tableIcons';

function TableRow({table}: {table: AdminTable}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const total = useAdminList(table).filter(({inUse}) => inUse).length;
  return (
    <ListRow
      testID={`admin-${table}`}
      icon={tableIcons[table]}
      title={t(`admin.${table}.title`)}
      subtitle={t('admin.inUse', {total})}
      onPress={() => navigation.navigate('AdminList', {table})}
    />
  );
}

export function AdminScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const company = useRecord('companies', useActor().companyId);
  return (
    <Page>
      <ListGroup>
        <TableRow table="vehicles" />
        <TableRow table="trailers" />
        <TableRow table="customers" />
        <TableRow table="users" />
      </ListGroup>
      <ListGroup>
        <ListRow
          testID="admin-brand"
          icon={Palette}
          title={t('nav.titles.Brand')}
          subtitle={company?.brandColor}
          onPress={() => navigation.navigate('Brand')}
        />
      </ListGroup>
      <Card className="gap-1 p-4">
        <ValueRow
          testID="admin-code"
          label={t('entry.companyCode')}
          value={company?.code}
        />
        <Text variant="caption" tone="muted">
          {t('admin.companyCodeHint')}
        </Text>
      </Card>
    </Page>
  );
}
