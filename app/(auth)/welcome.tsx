import { Introduction } from '@/components/auth/Introduction';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIntroduction } from '@/hooks/use-introduction';

export default function WelcomeRoute() {
  const completion = useAsyncAction(useIntroduction().completeIntroduction);
  return <Introduction onComplete={completion.run} />;
}
