import * as z from 'zod';
import { MAX_TAG_NAME_LENGTH } from '../limits.js';
import { createTextField, idField } from './fields.js';

export const tagNameField = createTextField({
  requiredMessage: 'Enter a name',
  maxLength: MAX_TAG_NAME_LENGTH,
});

const identityFields = { id: idField.optional(), workspaceId: idField };

export const tagFormSchema = z.object({ name: tagNameField, classificationId: idField.nullish() });
export const createTagSchema = tagFormSchema.extend(identityFields);
export const updateTagSchema = tagFormSchema.partial();

export const classificationSchema = z.object({ name: tagNameField });
export const createClassificationSchema = classificationSchema.extend(identityFields);
