import { z } from 'zod';

import { isSameEmail } from '@/core/email-address';

import { emailSchema, personNameSchema } from './person.schema';
import { titleSchema } from './title.schema';

export const templateFormSchema = z.object({ title: titleSchema, roleNames: z.array(titleSchema) });

const distinctPeopleSchema = z
  .array(z.object({ name: personNameSchema, email: emailSchema }))
  .superRefine((people, context) => {
    people.forEach(({ email }, personIndex) => {
      if (people.slice(0, personIndex).some((person) => isSameEmail(person.email, email))) {
        context.addIssue({
          code: 'custom',
          path: [personIndex, 'email'],
          message: 'prepare.signers.duplicateEmail',
        });
      }
    });
  });

export const templateDraftFormSchema = z.object({ title: titleSchema, people: distinctPeopleSchema });
