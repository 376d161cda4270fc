import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BloodCenterNote } from '@/components/donations/BloodCenterNote';
import { PROGRESS_CAPTION, ProgressCard } from '@/components/donations/ProgressCard';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDonationProgress } from '@/hooks/use-donations';

export default function DonationsScreen(): ReactElement {
  const progress = useDonationProgress();
  return (
    <Screen
      title="Donations"
      scrolls={false}
      dock={
        <Button
          grow
          label="Add donation"
          icon={Plus}
          onPress={() => router.navigate('/donations/new')}
        />
      }
    >
      <ScreenList
        data={progress}
        initialNumToRender={4}
        keyExtractor={({ donation }) => donation.id}
        ListHeaderComponent={
          <View className="gap-3">
            <BloodCenterNote />
            {progress.length > 0 && <Text variant="caption">{PROGRESS_CAPTION}</Text>}
          </View>
        }
        ListEmptyComponent={
          <Blank
            icon={Droplet}
            title="No donations yet."
            text="Add one to follow how much iron you may have absorbed since."
          />
        }
        renderItem={({ item }) => (
          <Touchable
            className="mt-3"
            onPress={() => router.navigate(`/donations/${item.donation.id}`)}
          >
            <ProgressCard progress={item} />
          </Touchable>
        )}
      />
    </Screen>
  );
}
