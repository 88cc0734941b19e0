import { LibraryScreen } from '@/components/library/LibraryScreen';

export default function LibraryRoute() {
  return <LibraryScreen />;
}
