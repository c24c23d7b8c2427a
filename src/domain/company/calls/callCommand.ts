import type {CallKind} from '../../changes/change';
import {accept, type Command} from '../../changes/command';
import type {Fields} from '../../records/instants';
import {Refusal, type Reason} from '../reasons';
import {saveBrand, saveCustomer, saveTrailer, saveVehicle} from './fleet';
import {deleteOrder, reorderOrders, saveOrder} from './orders';
import {reviewSheet} from './review';
import {parseInput, type CallRule} from './rule';
import {createUser, setPassword, updateUser} from './users';

const rules = {
  saveOrder,
  deleteOrder,
  reorderOrders,
  reviewSheet,
  saveVehicle,
  saveTrailer,
  saveCustomer,
  createUser,
  updateUser,
  setPassword,
  saveBrand,
};

export type CallInputs = {
  [K in CallKind]: Parameters<(typeof rules)[K]['writes']>[0];
};

export const callRules: {[K in CallKind]: CallRule<CallInputs[K]>} = rules;

/** Queues a call with a preview of its writes, unless the phone can tell that it would be refused. */
export function callCommand<K extends CallKind>(
  kind: K,
  typed: CallInputs[K],
): Command<{type: 'refused'; reason: Reason}> {
  return context => {
    try {
      const parsed = parseInput(callRules[kind].schema, typed);
      const writes = callRules[kind].writes(parsed, context);
      const {password, ...input} = parsed as Fields;
      return accept({
        kind,
        writes,
        input,
        ...(password ? {secret: {password}} : {}),
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {type: 'refused', reason: error.reason};
    }
  };
}
