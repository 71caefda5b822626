import {fireEvent, within} from '@testing-library/react-native';
import Modal from 'react-native-modal';
import Toast from 'react-native-toast-message';
import {setUpMissionScene} from '../support/missionScreens.js';
import {eventually} from '../support/phone.js';
import {press} from '../support/touch.js';

const scene = setUpMissionScene();
const {show} = Toast;

// A toast's seven seconds may pass on a busy machine.
beforeEach(() => jest.spyOn(Toast, 'show').mockImplementation((options) => show({...options, autoHide: false})));

test('a toast shows inside an open dialog, which would cover it, and stays when that closes', async () => {
    const phone = await scene.openMissions(scene.game.redGeneral);
    const {screen} = phone;
    await press(phone, 'Event menu');
    await screen.findByText('Leave event');
    await scene.game.addMission({status: 'offered'});
    await eventually(() => expect(within(screen.UNSAFE_getByType(Modal)).queryAllByText(/^New offer/).length).toBe(1));
    expect(screen.queryAllByText(/^New offer/).length).toBe(1);

    await press(phone, 'Close');
    await eventually(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
    expect(screen.queryAllByText(/^New offer/).length).toBe(1);
});

test('a toast stays above a footer of two rows', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const phone = await scene.openMission(scene.game.redGeneral, mission);

    fireEvent(await phone.screen.findByText('Accept'), 'layout', {nativeEvent: {layout: {height: 125}}});
    await scene.game.addMission({status: 'offered'});

    await eventually(() => expect(phone.screen.UNSAFE_getAllByProps({role: 'status'}).at(-1)).toHaveStyle({marginBottom: 125}));
});
