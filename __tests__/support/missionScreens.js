import {eventually, seedEvent, startPhone, startServer} from './phone.js';
import {press} from './touch.js';

/** Gives each test of a file a fresh event, as `scene.game`, on one `scene.server`. */
export const setUpMissionScene = () => {
    const scene = {
        /** A phone on the event's Missions tab, which is following the event. */
        openMissions: async (client, options) => {
            const phone = await startPhone(scene.server, {as: client, ...options});

            await scene.enterMissions(phone);
            await phone.open(scene.game.event.id);

            return phone;
        },

        enterMissions: async (phone) => {
            await press(phone, new RegExp(scene.game.event.name));
            await press(phone, 'Missions', 'tab');
        },

        openMission: async (client, {number}, options) => {
            const phone = await scene.openMissions(client, options);

            await press(phone, new RegExp(`^${number} `));
            await phone.screen.findByText(`Mission ${number}`);

            return phone;
        },
    };

    beforeAll(async () => {
        scene.server = await startServer();
    });

    beforeEach(async () => {
        scene.game = await seedEvent(scene.server);
    });

    afterAll(() => scene.server.close());

    return scene;
};

/** The numbers of the list's rows, from the top. */
export const listedNumbers = ({screen}) => screen.queryAllByLabelText(/^\d+ .* pts,/).map(({props}) => parseInt(props.accessibilityLabel, 10));

export const expectListed = (phone, numbers) => eventually(() => expect(listedNumbers(phone)).toEqual(numbers));
