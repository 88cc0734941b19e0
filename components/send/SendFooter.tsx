import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconText } from '@/components/ui/IconText';
import type { AsyncAction } from '@/hooks/use-async-action';
import type { SendRouteSelection } from '@/hooks/send/use-send-route';

/** Repeats that the Outbox uses the server, because a small screen scrolls the choice out of view. */
export function SendFooter({
  routeSelection,
  submission,
}: {
  routeSelection: SendRouteSelection;
  submission: AsyncAction;
}) {
  const { t } = useTranslation();
  const mode = routeSelection.mailAppState === 'offline' ? 'offline' : routeSelection.route;
  return (
    <>
      <ErrorBanner error={submission.error} />
      {mode !== 'mailApp' && (
        <IconText
          isCentered
          icon={mode === 'offline' ? CloudOff : CloudUpload}
          text={t(`send.footerNotices.${mode}`)}
        />
      )}
      <Button
        icon={mode === 'mailApp' ? Mail : Send}
        label={t(`send.submit.${mode}`)}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}
