import {Keyboard, Modal, Platform} from 'react-native';
import {act, fireEvent} from '@testing-library/react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {MapView} from '../../src/components/MapView/MapView.js';
import {PageScroll} from '../../src/components/PageScroll/PageScroll.js';
import {setUpMissionScene} from '../support/missionScreens.js';
import {eventually} from '../support/phone.js';
import {gone, press} from '../support/touch.js';

const scene = setUpMissionScene();

afterEach(() => jest.restoreAllMocks());

test('on iOS a menu gives way to a question with no view controller presented, and puts the keyboard away', async () => {
    const phone = await scene.openMissions(scene.game.gameMaster);
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await press(phone, 'Event menu');
    await press(phone, 'Delete event');
    await phone.screen.findByRole('button', {name: 'Cancel'});

    expect(phone.screen.UNSAFE_queryAllByType(FullWindowOverlay).length).toBe(1);
    expect(phone.screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
    expect(dismiss).toHaveBeenCalledTimes(2);
});

test("on Android a dialog is the system's, which the back button closes", async () => {
    const phone = await scene.openMissions(scene.game.gameMaster);

    jest.replaceProperty(Platform, 'OS', 'android');
    await press(phone, 'Event menu');
    await phone.screen.findByText('Delete event');
    fireEvent(phone.screen.UNSAFE_getByType(Modal), 'requestClose');
    await gone(phone, 'Delete event');
});

test('on iOS a page stands still until the last finger has left its map', async () => {
    const {screen} = await scene.openMission(scene.game.gameMaster, await scene.game.addMission());
    const page = await eventually(() => screen.UNSAFE_getByType(PageScroll));
    const scrollView = () => page.children[0].props;
    const touchMap = () => act(() => page.findByType(MapView).children[0].props.onTouchStart());
    const lift = (touches) => act(() => scrollView().onTouchEnd({nativeEvent: {touches}}));

    expect(scrollView().scrollEnabled).toBe(true);
    touchMap();
    lift([{}]);
    expect(scrollView().scrollEnabled).toBe(false);
    lift([]);
    expect(scrollView().scrollEnabled).toBe(true);

    touchMap();
    act(() => scrollView().onTouchCancel());
    expect(scrollView().scrollEnabled).toBe(true);
});
