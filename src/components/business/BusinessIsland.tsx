import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Landmark } from '../../config/districts';
import { getPosition, getStage } from '../../games/business/business';
import { IDEAS } from '../../games/business/ideas';
import type { Business } from '../../games/business/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ArtName } from '../../theme/art.generated';
import { Floating } from '../common/Floating';
import { Island } from '../world/Island';

const MAX_WIDTH = 420;
const TALL_MAX_WIDTH = 520;
const CONTENT_WIDTH_FRACTION = 0.78;
const DELIVERY_VAN_AWARENESS = 35;
export const STAFF: Landmark[] = [
  { art: 'woman_cook_medium_dark_skin_tone', x: 84, y: 60, size: 30 },
  { art: 'man_mechanic_light_skin_tone', x: 136, y: 60, size: 30 },
  { art: 'woman_technologist_medium_skin_tone', x: 110, y: 63, size: 30 },
  { art: 'man_artist_dark_skin_tone', x: 58, y: 57, size: 30 },
  {
    art: 'woman_factory_worker_medium_light_skin_tone',
    x: 162,
    y: 57,
    size: 30,
  },
];

function getPremisesArt(business: Business): ArtName {
  if (getStage(business) === 'failed') {
    return 'derelict_house';
  }
  if (business.months.length === 0) {
    return 'building_construction';
  }
  return getPosition(business).staffCount >= 2
    ? 'department_store'
    : 'convenience_store';
}

/** The premises, staff and van follow the state of `business`. */
function listLandmarks(business: Business): Landmark[] {
  const { staffCount, awareness } = getPosition(business);
  return [
    { art: getPremisesArt(business), x: 110, y: 38, size: 88 },
    { art: IDEAS[business.ideaId].art, x: 44, y: 42, size: 48 },
    {
      art: awareness >= DELIVERY_VAN_AWARENESS ? 'delivery_truck' : 'package',
      x: 180,
      y: 42,
      size: awareness >= DELIVERY_VAN_AWARENESS ? 52 : 34,
    },
    ...(getStage(business) === 'failed' ? [] : STAFF.slice(0, staffCount)),
  ];
}

export function BusinessIsland({
  business,
}: {
  business: Business | null;
}): ReactElement {
  const { contentWidth, isTall } = useContentLayout();
  // Once trading starts, the accounts need the height.
  const maxWidth =
    isTall && !business?.months.length ? TALL_MAX_WIDTH : MAX_WIDTH;
  return (
    <Floating style={business ? styles.islandBehindSign : styles.island}>
      <Island
        districtId="startup"
        width={Math.min(maxWidth, contentWidth * CONTENT_WIDTH_FRACTION)}
        landmarks={business ? listLandmarks(business) : undefined}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({
  island: { alignSelf: 'center' },
  islandBehindSign: { alignSelf: 'center', marginBottom: -56 },
});
