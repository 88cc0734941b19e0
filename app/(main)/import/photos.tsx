import { PhotoDocumentScreen } from '@/components/photos/PhotoDocumentScreen';

export default function PhotosRoute() {
  return <PhotoDocumentScreen />;
}
