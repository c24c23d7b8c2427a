import {string} from 'yup';
import {text} from './fields';

export const MIN_PASSWORD_LENGTH = 8;

export const companyCodeSchema = text(12, code => code.toUpperCase())
  .max(12, 'badCode')
  .matches(/^[A-Z\d]{4,}$/, {message: 'badCode', excludeEmptyString: true});

export const emailSchema = text(254, email => email.toLowerCase()).email(
  'badEmail',
);

export const passwordSchema = string()
  .required('required')
  .min(MIN_PASSWORD_LENGTH, 'tooShort:${min}')
  .max(128, 'tooLong:${max}');
