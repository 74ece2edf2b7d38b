import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { ButtonRow, buttonRowStyles } from '../components/common/ButtonRow';
import { OsmCredit } from '../components/common/OsmCredit';
import { Sheet } from '../components/common/Sheet';
import { StartButton } from '../components/guidance/StartButton';
import { StartHint } from '../components/guidance/StartHint';
import { RouteList } from '../components/routes/options/RouteList';
import { TripCard } from '../components/routes/options/TripCard';
import { TripMap } from '../components/routes/options/TripMap';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useStyles } from '../hooks/useStyles';
import { useTripRoutes } from '../hooks/useTripRoutes';
import type { RootScreenProps } from '../navigation/types';
import type { Theme } from '../styles/theme';
import { spacing } from '../styles/tokens';

/** Largest share of the area between the trip card and the buttons that the resting list covers. */
const LIST_HEIGHT_RATIO = 0.5;

export function RouteOptionsScreen({ navigation }: RootScreenProps<'RouteOptions'>) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tripRoutes = useTripRoutes();
  const [chosenRouteId, setChosenRouteId] = useState<string>();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [bodySize, handleBodyLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  const { routes, isLoading } = tripRoutes;
  const selectedRoute = routes.find(route => route.id === chosenRouteId) ?? routes[0] ?? null;

  return (
    <View style={styles.fill}>
      <TripMap
        routes={routes}
        selectedRouteId={selectedRoute?.id}
        chosenRouteId={chosenRouteId}
        onSelect={setChosenRouteId}
        paddingTop={headerSize.height}
        paddingBottom={sheetHeight + footerSize.height}
      />
      <View
        pointerEvents="box-none"
        style={{ paddingTop: insets.top }}
        onLayout={handleHeaderLayout}
      >
        <TripCard />
      </View>
      <View pointerEvents="box-none" style={styles.fill} onLayout={handleBodyLayout}>
        <Sheet
          label="routes"
          // A message and its button are shown whole.
          collapsedHeight={
            selectedRoute || isLoading ? bodySize.height * LIST_HEIGHT_RATIO : undefined
          }
          onRestingHeightChange={setSheetHeight}
        >
          <RouteList
            tripRoutes={tripRoutes}
            selectedRouteId={selectedRoute?.id}
            onSelect={setChosenRouteId}
          />
          {selectedRoute && <OsmCredit />}
        </Sheet>
      </View>
      <View
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        onLayout={handleFooterLayout}
      >
        <ButtonRow>
          <Button
            label="Route Details"
            icon={List}
            variant="tonal"
            isDisabled={!selectedRoute}
            onPress={() =>
              selectedRoute && navigation.navigate('RouteDetails', { route: selectedRoute })
            }
            style={buttonRowStyles.item}
          />
          <StartButton route={selectedRoute} style={buttonRowStyles.item} />
        </ButtonRow>
        <StartHint />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });
