import {Platform, View} from 'react-native';
import {TabView} from 'react-native-tab-view';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TOUCH} from '../../Styles';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const indexOf = (tabs, chosenKey) =>
    Math.max(
        0,
        tabs.findIndex(({key}) => key === chosenKey),
    );

export const TabBar = ({tabs, chosenKey, onChoose}) => {
    const {sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const {lineLimit} = useTextRoom();
    const index = indexOf(tabs, chosenKey);

    return (
        <View style={styles.bar}>
            <View role="tablist" style={[sheet.column, styles.tabs]}>
                {tabs.map(({key, title, count}, position) => (
                    <Tappable
                        key={key}
                        role="tab"
                        label={count > 0 ? `${title}, ${count}` : title}
                        aria-selected={position === index}
                        onPress={() => onChoose(key)}
                        style={[styles.tab, position === index && styles.chosen]}
                    >
                        <Text variant="label" tone={position === index ? 'accent' : 'secondary'} numberOfLines={1} limit={lineLimit} style={styles.title}>
                            {title}
                        </Text>
                        {count > 0 && (
                            <Text variant="caption" tone="page" center limit={lineLimit} style={styles.count}>
                                {count}
                            </Text>
                        )}
                    </Tappable>
                ))}
            </View>
        </View>
    );
};

/** Underlined tabs (`{key, title, count?, render(active)}`). They do not swipe. None is active unless they are `shown`. */
export const TopTabs = ({tabs, chosenKey, onChoose, hasBar, shown}) => {
    const {sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const index = indexOf(tabs, chosenKey);

    const renderTabBar = () => (hasBar ? <TabBar tabs={tabs} chosenKey={chosenKey} onChoose={onChoose} /> : null);

    const renderScene = ({route}) => {
        const active = route.key === tabs[index].key;

        return <View style={[sheet.grow, !active && styles.away]}>{route.render(active && shown)}</View>;
    };

    return (
        <TabView
            lazy
            swipeEnabled={false}
            animationEnabled={false}
            navigationState={{index, routes: tabs}}
            onIndexChange={(position) => shown && onChoose(tabs[position].key)}
            renderTabBar={renderTabBar}
            renderScene={renderScene}
        />
    );
};

const describeStyles = (palette) => ({
    bar: {backgroundColor: palette.page, borderBottomWidth: 0.5, borderColor: palette.outline},
    tabs: {flexDirection: 'row'},
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingTop: 4,
        paddingHorizontal: 4,
        borderBottomWidth: 4,
        borderColor: 'transparent',
    },
    chosen: {borderColor: palette.accent},
    title: {flexShrink: 1},
    count: {minWidth: 22, paddingHorizontal: 5, borderRadius: 10, overflow: 'hidden', fontWeight: 'bold', backgroundColor: palette.accent},
    // A browser would otherwise move the keyboard's focus into a tab that is out of view.
    away: Platform.select({web: {visibility: 'hidden'}, default: {}}),
});
