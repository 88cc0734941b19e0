import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/use-error-text';
import { canAddField } from '@/services/prepare/document-restrictions';
import { isOpenFormField } from '@/services/prepare/field-assignment';
import type { LayoutProblem, OrderConflict } from '@/services/prepare/layout-problems';
import { moveSigner } from '@/services/prepare/signer-editing';
import type { FieldRecord } from '@/types/package-content.type';
import type { SignerRecord } from '@/types/package.type';

import type { PrepareEditor } from './use-prepare-editor';

interface ProblemAdvice {
  title: string;
  description: string;
  action: { label: string; onPress: () => void };
}

/** Returns a function that explains a layout problem and offers the first step toward solving it. */
export function useProblemAdvice(editor: PrepareEditor): (problem: LayoutProblem) => ProblemAdvice {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  function showField({ widgets: [widget] }: FieldRecord) {
    if (widget) editor.viewport.zoomToRect(widget.pageIndex, widget.rect);
  }

  function describeMissingSignature(signers: [SignerRecord, ...SignerRecord[]]): ProblemAdvice {
    const values = { count: signers.length, names: signers.map(({ name }) => name).join(', ') };
    const freeField = editor.layout.fields.find(
      (field) => isOpenFormField(field) && field.type === 'signature' && field.signerId === null,
    );
    const needsNewField = !freeField && canAddField(editor.content, 'signature');

    function startAddingSignature() {
      editor.selectSigner(signers[0].id);
      if (freeField) showField(freeField);
      if (needsNewField) editor.setMode({ kind: 'place', type: 'signature' });
    }

    return {
      title: t('prepare.problems.noSignatureTitle', values),
      description: t(
        freeField || needsNewField
          ? 'prepare.problems.noSignatureDescription'
          : 'prepare.problems.noFreeSignatureField',
      ),
      action: {
        label: t(needsNewField ? 'prepare.problems.addSignature' : 'prepare.problems.chooseSignature'),
        onPress: startAddingSignature,
      },
    };
  }

  function describeOrderConflict({ earlierSigner, laterSigner, field }: OrderConflict): ProblemAdvice {
    return {
      title: t('prepare.problems.orderTitle'),
      description: t('prepare.problems.orderDescription', {
        earlierName: earlierSigner.name,
        laterName: laterSigner.name,
        fieldLabel: field.label,
      }),
      action: {
        label: t('prepare.problems.fixOrder', { laterName: laterSigner.name }),
        onPress: () =>
          editor.applyEdit((layout) => moveSigner(layout, laterSigner.id, earlierSigner.order - 1)),
      },
    };
  }

  function describeRefusedField(field: FieldRecord, error: unknown): ProblemAdvice {
    function revealField() {
      showField(field);
      editor.selectField(field.name, { kind: field.isNew ? 'select' : 'settings' });
    }
    return {
      ...getErrorText(error),
      action: { label: t('prepare.problems.showField'), onPress: revealField },
    };
  }

  return (problem) => {
    switch (problem.kind) {
      case 'missingSignature':
        return describeMissingSignature(problem.signers);
      case 'orderConflict':
        return describeOrderConflict(problem);
      case 'fieldRefused':
        return describeRefusedField(problem.field, problem.error);
    }
  };
}
