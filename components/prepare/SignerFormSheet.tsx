import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SIGNER_EMAIL_INPUT_PROPS, SIGNER_NAME_INPUT_PROPS } from '@/components/ui/input-props';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { ICON_SIZES } from '@/constants/sizes';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useRecentSigners } from '@/hooks/prepare/use-recent-signers';
import { useSignerLabel } from '@/hooks/prepare/use-signer-label';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/hooks/use-theme';
import { addSigner, type Person, updateSigner } from '@/services/prepare/signer-editing';
import { suggestSigners } from '@/services/prepare/signer-suggestions';
import type { SignerRecord } from '@/types/package.type';
import { createSignerSchema } from '@/validation/signer.schema';

interface SignerSuggestionsProps {
  control: Control<Person>;
  currentSigners: readonly Person[];
  onSelect: (person: Person) => void;
}

function SignerSuggestions({ control, currentSigners, onSelect }: SignerSuggestionsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getSignerLabel = useSignerLabel();
  const [name, email] = useWatch({ control, name: ['name', 'email'] });
  const recentSigners = useRecentSigners();

  const suggestions = suggestSigners(recentSigners, currentSigners, { name, email });
  if (suggestions.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('prepare.signers.recent')} />
      {suggestions.map((person) => (
        <ListRow
          key={person.email}
          title={getSignerLabel(person)}
          subtitle={person.email}
          trailing={<Plus size={ICON_SIZES.md} color={colors.primary} />}
          onPress={() => onSelect(person)}
        />
      ))}
    </View>
  );
}

interface SignerFormSheetProps {
  editor: PrepareEditor;
  /** The signer to edit. Without one the sheet adds a signer, and keeps typed text if it is closed. */
  signer?: SignerRecord;
}

/** Must be mounted outside `PhoneLayout` and `TabletLayout`, since rotation replaces one with the other. */
export function SignerFormSheet({ editor, signer }: SignerFormSheetProps) {
  const { t } = useTranslation();
  const { generateId } = useAccountContext();
  const { signers } = editor.layout;
  const otherEmails = signers.filter(({ id }) => id !== signer?.id).map(({ email }) => email);
  const { control, handleSubmit, reset, setFocus } = useForm<Person>({
    resolver: zodResolver(createSignerSchema(otherEmails)),
    values: { name: signer?.name ?? '', email: signer?.email ?? '' },
  });

  function savePerson(person: Person) {
    if (signer) {
      editor.applyEdit((layout) => updateSigner(layout, signer.id, person));
    } else {
      const signerId = generateId();
      editor.applyEdit((layout) => addSigner(layout, signerId, person));
      editor.selectSigner(signerId);
      reset();
    }
    Keyboard.dismiss();
    editor.closeSignerForm();
  }

  const submission = useAsyncAction(() => handleSubmit(savePerson)());

  return (
    <Sheet
      isOpen={editor.activeSignerForm === (signer ? 'edit' : 'add')}
      onClose={editor.closeSignerForm}
      title={t(signer ? 'prepare.signers.edit' : 'prepare.signers.add')}
      footer={<Button label={t(signer ? 'common.save' : 'prepare.signers.add')} onPress={submission.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('prepare.signers.name')}
        {...SIGNER_NAME_INPUT_PROPS}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('prepare.signers.email')}
        {...SIGNER_EMAIL_INPUT_PROPS}
        onSubmitEditing={() => submission.run()}
      />
      {!signer && <SignerSuggestions control={control} currentSigners={signers} onSelect={savePerson} />}
    </Sheet>
  );
}
