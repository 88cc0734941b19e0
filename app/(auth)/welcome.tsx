import { Introduction } from '@/components/auth/Introduction';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIntroduction } from '@/hooks/account/use-introduction';

export default function WelcomeRoute() {
  const completion = useAsyncAction(useIntroduction().completeIntroduction);
  return <Introduction onComplete={completion.run} />;
}
