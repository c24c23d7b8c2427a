import {number, string, type InferType} from 'yup';
import {update} from '../../changes/writes';
import {recordId} from '../fields';
import {Refusal} from '../reasons';
import {commentSchema} from '../schemas';
import {ownRecord, type CallRule} from './rule';

const decisionSchema = commentSchema
  .shape({
    id: recordId,
    decision: string()
      .required()
      .oneOf(['approved', 'returned'] as const),
    /** The sheet's `updatedAt` as the manager saw it. It tells one submission from the next. */
    submittedAt: number().defined().nullable(),
  })
  .exact();

export const reviewSheet: CallRule<InferType<typeof decisionSchema>> = {
  access: 'manager',
  schema: decisionSchema,
  reads: ({id}) => [{table: 'workdays', id}],
  writes({id, decision, comment, submittedAt}, context) {
    const workday = ownRecord(context, 'workdays', id);
    if (decision === 'returned' && !comment)
      throw new Refusal('commentRequired');
    if (workday.status === 'approved' || workday.status === 'returned')
      throw new Refusal('alreadyDecided');
    if (workday.status === 'open' || workday.updatedAt !== submittedAt)
      throw new Refusal('sheetChanged');
    return update('workdays', workday, {
      status: decision,
      reviewComment: comment,
      reviewedBy: context.userId,
    });
  },
};
