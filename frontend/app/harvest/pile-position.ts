import { calculateCourse, type LatLng } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../src/lib';

/** Within the accuracy of a phone's GPS under trees. */
const AT_SITE_METERS = 10;
/** Timber is rarely forwarded further. A greater distance suggests a fix taken at the office. */
const FAR_FROM_SITE_METERS = 3_000;

export function isFarFromSite(position: LatLng, site: LatLng): boolean {
  return calculateCourse(site, position).distanceMeters > FAR_FROM_SITE_METERS;
}

/** Describes `position` relative to `site`, or by its coordinates without one. */
export function usePilePositionText(position: LatLng, site: LatLng | null): string {
  const { t } = useTranslation();
  const { formatCoordinates, formatCourse } = useFormatters();
  if (!site) return formatCoordinates(position);
  const course = calculateCourse(site, position);
  if (course.distanceMeters <= AT_SITE_METERS) return t('harvest.position.atSite');
  return t('harvest.position.fromSite', { course: formatCourse(course) });
}
