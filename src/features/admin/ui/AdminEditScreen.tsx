import type {ReactNode} from 'react';
import {useRouteParams} from '@/shared/navigation/routes';
import {useAdminTable} from '../model/useAdminTable';
import {CustomerForm, TrailerForm, VehicleForm} from './fleetForms';
import {UserForm} from './UserForm';

const forms = {
  vehicles: VehicleForm,
  trailers: TrailerForm,
  customers: CustomerForm,
  users: UserForm,
};

export function AdminEditScreen(): ReactNode {
  const Form = forms[useAdminTable()];
  return <Form id={useRouteParams<'AdminEdit'>().id} />;
}
