import {colord} from 'colord';
import dayjs from 'dayjs';
import {number, object, string, type InferType} from 'yup';
import {dayLimits} from '../day/records';
import {readNumber} from '../input/numbers';
import {languages} from '../records/base';
import {companyCodeSchema, emailSchema, passwordSchema} from './entry';
import {flag, optionalText, recordId, text} from './fields';
import {roles, stopTypes} from './records';

// What a person may enter for each record. Forms and callables share these.

export const dateSchema = string()
  .required()
  .length(10)
  .test({
    skipAbsent: true,
    test: date => dayjs(date).format('YYYY-MM-DD') === date,
  });

export const orderSchema = object({
  customerId: recordId.nullable(),
  address: text(300),
  reference: text(100),
  type: string().required().oneOf(stopTypes),
  notes: optionalText(dayLimits.notes),
});
export type OrderFields = InferType<typeof orderSchema>;

export const trailerSchema = object({
  plate: text(20, plate => plate.toUpperCase()),
  retired: flag,
});

export const vehicleSchema = trailerSchema.shape({
  lastOdometer: number()
    .transform((_, typed) => {
      if (typeof typed !== 'string') return typed;
      const reading = readNumber('odometer', typed);
      return reading.type === 'read' ? reading.value : NaN;
    })
    .typeError('badOdometer')
    .required('required')
    .integer('badOdometer')
    .min(0, 'badOdometer')
    .max(dayLimits.odometer, 'badOdometer'),
});

export const customerSchema = object({
  name: text(dayLimits.label),
  tankCleaningEnabled: flag,
  retired: flag,
});

export const userSchema = object({
  displayName: text(100),
  role: string().required().oneOf(roles),
  isAdmin: flag,
  active: flag,
});
export type UserFields = InferType<typeof userSchema>;

export const accountSchema = userSchema
  .omit(['active'])
  .shape({email: emailSchema});
export type AccountFields = InferType<typeof accountSchema>;

export const loginSchema = accountSchema.shape({password: passwordSchema});

export const brandSchema = object({
  brandColor: text(7, typed => {
    const color = colord(typed.replace(/^#?/, '#'));
    return color.isValid() ? color.toHex() : typed;
  })
    .max(7, 'badColor')
    .matches(/^#[\da-f]{6}$/, 'badColor'),
});

export const companySchema = brandSchema.shape({
  code: companyCodeSchema,
  name: text(100),
  defaultLanguage: string().required().oneOf(languages),
});

export const commentSchema = object({comment: optionalText(dayLimits.notes)});
