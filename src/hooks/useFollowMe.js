import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMyLocation} from './useMyLocation';
import {useToast} from './useToast';

/** The user's place on the map. Beyond what sharing collects, location is read only once for `locate()`, or while following on screen. */
export const useFollowMe = (onScreen) => {
    const {t} = useTranslation('map');
    const toast = useToast();
    const [following, setFollowing] = useState(false);
    const [located, setLocated] = useState(null);
    const {fix, request, openSettings} = useMyLocation({watch: following && onScreen});

    const locate = async () => {
        const found = await request();

        setLocated(found);

        if (!found) {
            toast(t(openSettings ? 'locationSettings' : 'locationOff'), {tone: 'warning', onPress: openSettings ?? undefined});
        }

        return found;
    };

    return {
        me: fix ?? located,
        following,
        locate,
        follow: async () => setFollowing(Boolean(fix ?? (await locate()))),
        stopFollowing: () => setFollowing(false),
    };
};
