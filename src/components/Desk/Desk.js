// Event home's content: tabs on a narrow screen, and the control desk on a wide one.
// Both are one tree in which only styles change, so turning a tablet keeps the map's view, the filters, the open mission and typed text.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DeskContext} from '../../contexts/DeskContext';
import {useDeskLayout} from '../../hooks/useDeskLayout';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TabBar, TopTabs} from '../TopTabs/TopTabs';
import {Attention} from './Attention';
import {CeaseFireBar} from './CeaseFireBar';
import {Pane} from './Pane';
import {ScoreBar} from './ScoreBar';
import {useDeskChoices} from './useDeskChoices';

/** `tabs` are as for TopTabs, the map's first. `renderMission(missionId)` gives the mission that was chosen on the desk. */
export const Desk = ({eventId, tabs, chosenKey, onChoose, renderMission}) => {
    const {t} = useTranslation('desk');
    const styles = useThemedSheet(describeStyles);
    const {wide, sideWidth} = useDeskLayout();
    const desk = useDeskChoices(eventId, wide);
    const [mapTab, ...listTabs] = tabs;

    const hasMission = desk.chosenId !== null;
    const hasTabs = !wide && !hasMission;
    const onListTab = listTabs.some(({key}) => key === chosenKey);
    const showsMap = wide || (hasTabs && !onListTab);
    const showsLists = wide || (hasTabs && onListTab);
    const place = (column) => (wide ? column : StyleSheet.absoluteFill);

    return (
        <DeskContext value={desk}>
            {hasTabs && <TabBar tabs={tabs} chosenKey={chosenKey} onChoose={onChoose} />}
            <View style={styles.columns}>
                <Pane shown={wide || hasMission} width={sideWidth} style={place(styles.first)}>
                    <Attention eventId={eventId} />
                    {hasMission && renderMission(desk.chosenId)}
                </Pane>
                <Pane shown={showsMap} label={wide ? mapTab.title : undefined} style={place(styles.middle)}>
                    {wide && <ScoreBar eventId={eventId} />}
                    {mapTab.render(showsMap)}
                    <CeaseFireBar eventId={eventId} shown={wide} />
                </Pane>
                <Pane shown={showsLists} width={sideWidth} label={wide ? t('lists') : undefined} style={place(styles.last)}>
                    <TopTabs tabs={listTabs} chosenKey={chosenKey} onChoose={onChoose} hasBar={wide} shown={showsLists} />
                </Pane>
            </View>
        </DeskContext>
    );
};

const describeStyles = (palette) => ({
    columns: {flex: 1, flexDirection: 'row'},
    first: {borderRightWidth: 1, borderColor: palette.outline},
    middle: {flex: 1},
    last: {borderLeftWidth: 1, borderColor: palette.outline},
});
