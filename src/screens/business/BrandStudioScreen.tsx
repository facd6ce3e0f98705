import { useDraftStorage } from '../../hooks/useDraftStorage';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BRAND_PARTS,
  BrandDesigner,
  type BrandPart,
} from '../../components/business/BrandDesigner';
import { BrandReactions } from '../../components/business/BrandReactions';
import { BrandSign } from '../../components/business/BrandSign';
import {
  BusinessGate,
  type BusinessStepProps,
} from '../../components/business/BusinessGate';
import { Shopfront } from '../../components/business/Shopfront';
import { Button } from '../../components/common/Button';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { Screen } from '../../components/layout/Screen';
import {
  evaluateBrand,
  launchBrand,
  MAX_BRAND_TEST_COUNT,
  recordBrandTest,
} from '../../games/business/brand';
import { getStage } from '../../games/business/business';
import type { Brand } from '../../games/business/types';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import type { ScreenProps } from '../../navigation/types';

const INITIAL_BRAND: Brand = {
  audienceId: 'students',
  markId: 'heart',
  paletteId: 'earth',
  promiseId: 'quality',
  tagline: '',
};

function BrandStudio({
  business,
  saveBusiness,
  onLaunched,
}: BusinessStepProps & { onLaunched: () => void }): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const draft = useDraftStorage(
    `business:${business.id}:brand`,
    business.brand ?? INITIAL_BRAND,
  );
  const [part, setPart] = useState<BrandPart>('audience');
  const [isEditing, setIsEditing] = useState(false);
  const remainingTestCount = MAX_BRAND_TEST_COUNT - business.brandTestCount;
  const stopEditing = isEditing ? () => setIsEditing(false) : undefined;
  useHardwareBack(stopEditing);

  function testBrand() {
    const brand = draft.readDraft();
    saveBusiness(
      recordBrandTest(business, { ...brand, tagline: brand.tagline.trim() }),
    );
    draft.clearDraft();
    setIsEditing(false);
  }

  function launchTestedBrand() {
    saveBusiness(launchBrand(business));
    draft.clearDraft();
    onLaunched();
  }

  if (business.brand && (!isEditing || remainingTestCount === 0)) {
    return (
      <Screen
        key="reactions"
        title={t('brand.reactionsTitle')}
        backdrop="startup"
        footer={
          <>
            <Button label={t('brand.launch')} onPress={launchTestedBrand} />
            {remainingTestCount > 0 && (
              <Button
                variant="link"
                label={t('brand.edit', { count: remainingTestCount })}
                onPress={() => setIsEditing(true)}
              />
            )}
          </>
        }
      >
        <BrandSign name={business.name} brand={business.brand} />
        <BrandReactions
          result={evaluateBrand(business.seed, business.brand)}
          audienceId={business.brand.audienceId}
        />
      </Screen>
    );
  }

  // The first design visits every part. Later ones can be tested from any part.
  const nextPart = business.brand
    ? undefined
    : BRAND_PARTS[BRAND_PARTS.indexOf(part) + 1];
  return (
    <Screen
      key="designer"
      title={t('brand.title')}
      backdrop="startup"
      onLeadingPress={stopEditing}
      footer={
        nextPart ? (
          <Button
            label={t('common:actions.next')}
            onPress={() => setPart(nextPart)}
          />
        ) : (
          <Button label={t('brand.test')} onPress={testBrand} />
        )
      }
    >
      <Shopfront business={business} draft={draft} />
      <SegmentedTabs
        tabs={BRAND_PARTS.map(value => ({
          value,
          label: t(`brand.parts.${value}.tab`),
        }))}
        value={part}
        onChange={setPart}
      />
      <BrandDesigner part={part} ideaId={business.ideaId} draft={draft} />
    </Screen>
  );
}

export function BrandStudioScreen({
  navigation,
}: ScreenProps<'BrandStudio'>): ReactElement {
  useCelebrationPause();
  return (
    <BusinessGate isReady={business => getStage(business) === 'brand'}>
      {props => <BrandStudio {...props} onLaunched={navigation.goBack} />}
    </BusinessGate>
  );
}
