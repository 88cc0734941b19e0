import Plus from 'lucide-react-native/icons/plus';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { SIGNER_EMAIL_INPUT_PROPS, SIGNER_NAME_INPUT_PROPS } from '@/components/ui/input-props';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { SPACING } from '@/constants/spacing';
import { useSignerLabel } from '@/hooks/prepare/use-signer-label';
import type { Person } from '@/services/prepare/signer-editing';
import { suggestSigners } from '@/services/prepare/signer-suggestions';
import type { TemplateDraftRequest } from '@/services/templates/create-draft-from-template';

const MIN_INPUT_WIDTH = 240;

interface RoleCardProps {
  form: Pick<UseFormReturn<TemplateDraftRequest>, 'control' | 'setFocus' | 'setValue'>;
  roleName: string;
  roleIndex: number;
  recentSigners: readonly Person[];
}

/** Asks who has one role, and suggests recent signers who match what is typed. */
export function RoleCard({
  form: { control, setFocus, setValue },
  roleName,
  roleIndex,
  recentSigners,
}: RoleCardProps) {
  const { t } = useTranslation();
  const getSignerLabel = useSignerLabel();
  const personPath = `people.${roleIndex}` as const;
  const [people, typedPerson] = useWatch({ control, name: ['people', personPath] });
  const suggestions = suggestSigners(recentSigners, people, typedPerson);

  return (
    <Card role="group" aria-label={roleName}>
      <View style={styles.heading}>
        <SignerAvatar order={roleIndex + 1} />
        <AppText variant="subheading" style={styles.roleName}>
          {roleName}
        </AppText>
      </View>
      <View style={styles.inputs}>
        <View style={styles.input}>
          <FormTextField
            control={control}
            name={`${personPath}.name`}
            label={t('prepare.signers.name')}
            {...SIGNER_NAME_INPUT_PROPS}
            onSubmitEditing={() => setFocus(`${personPath}.email`)}
          />
        </View>
        <View style={styles.input}>
          <FormTextField
            control={control}
            name={`${personPath}.email`}
            label={t('prepare.signers.email')}
            {...SIGNER_EMAIL_INPUT_PROPS}
          />
        </View>
      </View>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((person) => (
            <Chip
              key={person.email}
              icon={Plus}
              label={getSignerLabel(person)}
              onPress={() => setValue(personPath, person, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  roleName: { flex: 1 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  input: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INPUT_WIDTH },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
