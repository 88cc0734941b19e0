import { SAMPLE_DOCUMENTS, type SampleDocument } from '@/dev/samples/sample-documents';

import { ActionRow, PanelSection, type PanelSectionProps } from './PanelControls';

export function SampleDocumentsSection({ environment, closePanel }: PanelSectionProps) {
  async function openSample({ title, createPdf }: SampleDocument): Promise<void> {
    environment.openFiles([{ name: `${title}.pdf`, bytes: await createPdf() }]);
    closePanel();
  }

  return (
    <PanelSection title="Open a sample document in the app">
      {Object.values(SAMPLE_DOCUMENTS).map((sample) => (
        <ActionRow key={sample.title} label={sample.title} onPress={() => openSample(sample)} />
      ))}
    </PanelSection>
  );
}
