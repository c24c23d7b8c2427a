import {pick} from 'es-toolkit';
import {HttpsError, onCall} from 'firebase-functions/https';
import {ownRecord} from '../../../src/domain/company/calls/rule';
import {newUser} from '../../../src/domain/company/calls/users';
import {companyCodeSchema} from '../../../src/domain/company/entry';
import type {CompanyBrand} from '../../../src/domain/company/records';
import {readQuery, readRecord, REGION} from '../lib/admin';
import {alignLogin, changePassword, createLogin} from './logins';
import {orderNotice} from './notices';
import {companyByCode} from './queries';
import {queuedCall} from './queuedCall';

export const lookUpCompany = onCall(
  {region: REGION},
  async ({data}): Promise<CompanyBrand> => {
    const code = await companyCodeSchema.validate(data?.code).catch(() => null);
    const [company] = code ? await readQuery(companyByCode(code)) : [];
    if (!company) throw new HttpsError('not-found', 'Company not found');
    return pick(company, ['name', 'brandColor', 'defaultLanguage']);
  },
);

export const saveOrder = queuedCall('saveOrder', {
  notice: ({id, isNew, fields}, context) =>
    isNew
      ? orderNotice('added', fields)
      : orderNotice(fields.status ?? 'changed', {
          ...ownRecord(context, 'orders', id),
          ...fields,
        }),
});

export const deleteOrder = queuedCall('deleteOrder', {
  notice: ({id}, context) =>
    orderNotice('removed', ownRecord(context, 'orders', id)),
});

export const reorderOrders = queuedCall('reorderOrders', {
  notice: column => orderNotice('reordered', column),
});

export const reviewSheet = queuedCall('reviewSheet', {
  notice({id, decision, comment}, context) {
    if (decision !== 'returned') return null;
    return {
      ...pick(ownRecord(context, 'workdays', id), ['driverId', 'date']),
      title: 'returned',
      detail: comment,
      target: {screen: 'sheet', workdayId: id},
    };
  },
});

export const saveVehicle = queuedCall('saveVehicle');
export const saveTrailer = queuedCall('saveTrailer');
export const saveCustomer = queuedCall('saveCustomer');
export const saveBrand = queuedCall('saveBrand');

export const createUser = queuedCall('createUser', {
  before: ({id, fields, password}, {companyId}) =>
    createLogin(newUser(id, companyId, fields), password),
});

export const updateUser = queuedCall('updateUser', {
  async after([write]) {
    const user = write && (await readRecord('users', write.id));
    if (user) await alignLogin(user);
  },
});

export const setPassword = queuedCall('setPassword', {before: changePassword});
