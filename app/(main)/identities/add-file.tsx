import { FilePasswordStep } from '@/components/identities/FilePasswordStep';
import { FileSelectionStep } from '@/components/identities/FileSelectionStep';
import { IdentityGuideLayout } from '@/components/identities/IdentityGuideLayout';
import { NewPasswordStep } from '@/components/identities/NewPasswordStep';
import { usePkcs12Import } from '@/hooks/identities/use-pkcs12-import';
import { useScreenCaptureGuard } from '@/hooks/use-screen-capture-guard';

function AddFileFlow() {
  const { step, fileSelection, submitFilePassword, saveCredential } = usePkcs12Import();
  useScreenCaptureGuard();

  switch (step.name) {
    case 'fileSelection':
      return <FileSelectionStep fileSelection={fileSelection} />;
    case 'filePassword':
      return (
        <FilePasswordStep
          fileName={step.file.name}
          onChangeFile={fileSelection.run}
          onSubmit={(password) => submitFilePassword(step.file, password)}
        />
      );
    case 'newPassword':
      return (
        <NewPasswordStep
          certificate={step.credential.certificate}
          onSubmit={(password) => saveCredential(step.credential, password)}
        />
      );
  }
}

export default function AddFileRoute() {
  return (
    <IdentityGuideLayout type="caIssued">
      <AddFileFlow />
    </IdentityGuideLayout>
  );
}
