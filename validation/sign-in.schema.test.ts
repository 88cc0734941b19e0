import { signInCodeFormSchema, signInFormSchema } from './sign-in.schema';

it.each(['7K2M-9QXD-4TBW', ' 7K2M 9QXD 4TBW\n', '7K2M\u20119QXD\u20134TBW', '7K2M\u00A09QXD\u200B4TBW'])(
  'removes the separators from the code %j',
  (code) => {
    expect(signInCodeFormSchema.parse({ code })).toEqual({ code: '7K2M9QXD4TBW' });
  },
);

it('rejects an incomplete code', () => {
  expect(signInCodeFormSchema.safeParse({ code: '7K2M-9QXD' }).success).toBe(false);
});

it.each(['alex.j.kim12.mil@army.example', "sean.o'neil+forms@example.gov"])(
  'accepts and trims the address %s',
  (email) => {
    expect(signInFormSchema.parse({ email: ` ${email} ` })).toEqual({ email });
  },
);
