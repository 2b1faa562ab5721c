import { uniqBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../design-system/card.js';
import { Row } from '../design-system/row.js';
import { ScreenList } from '../design-system/screen.js';
import { Segmented } from '../design-system/segmented.js';
import { useIsLandscape } from '../design-system/use-is-landscape.js';
import { TrackMap } from '../map/track-map.js';
import { TripClips } from './trip-clips.js';
import { TripOverview } from './trip-overview.js';
import { SpeedingRow, WarningRow } from './trip-rows.js';

const LIST_ROWS = { speedingEvents: SpeedingRow, warnings: WarningRow };

export function TripDetail({ trip }) {
    const { t } = useTranslation('trips');
    const isLandscape = useIsLandscape();
    const [list, setList] = useState('speedingEvents');
    const [focus, setFocus] = useState(null);
    // Markers would cover the red stretches, which end at them.
    const hazards = useMemo(
        () =>
            list === 'warnings'
                ? uniqBy(
                      trip.warnings.flatMap((warning) => warning.hazards),
                      ({ id }) => id,
                  )
                : [],
        [list, trip],
    );
    const options = Object.keys(LIST_ROWS).map((value) => ({
        label: `${t(`lists.${value}`)} · ${trip[value].length}`,
        value,
    }));
    const ListRow = LIST_ROWS[list];

    return (
        <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
            <Card
                className={
                    isLandscape ? 'mb-4 ml-4 flex-1' : 'mx-4 mb-3 h-[36%]'
                }
            >
                <TrackMap
                    focus={focus}
                    hazards={hazards}
                    points={trip.points}
                    speedingEvents={trip.speedingEvents}
                    testID="trip-map"
                />
            </Card>
            <View className="flex-1">
                <ScreenList
                    data={trip[list]}
                    empty={
                        <Card>
                            <Row
                                glyph={CircleCheck}
                                title={t(
                                    list === 'warnings'
                                        ? 'noWarnings'
                                        : 'noSpeeding',
                                )}
                            />
                        </Card>
                    }
                    header={
                        <>
                            <TripOverview trip={trip} />
                            <Segmented
                                label={t('lists.label')}
                                onChange={setList}
                                options={options}
                                testID="trip-list"
                                value={list}
                            />
                        </>
                    }
                    ListFooterComponent={
                        <View className="pt-4">
                            <TripClips tripId={trip.summary.id} />
                        </View>
                    }
                    renderRow={(item) => (
                        <ListRow
                            item={item}
                            onShow={(place) =>
                                setFocus(place === focus ? null : place)
                            }
                            points={trip.points}
                        />
                    )}
                />
            </View>
        </View>
    );
}
