import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STALE_AFTER_MS} from '../../../rules/positions';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useToast} from '../../hooks/useToast';

/**
 * The user's place on the map.
 * Beyond what sharing collects, location is read only once for `locate()`, or on screen while following or `walking` somewhere.
 */
export const useFollowMe = (onScreen, walking) => {
    const {t} = useTranslation('map');
    const toast = useToast();
    const [following, setFollowing] = useState(false);
    const [located, setLocated] = useState(null);
    const {fix, request} = useMyLocation({watch: (following || walking) && onScreen});

    useEffect(() => {
        const expiry = located && setTimeout(() => setLocated(null), STALE_AFTER_MS);

        return () => clearTimeout(expiry);
    }, [located]);

    const locate = async () => {
        const found = await request();

        if (!found) {
            toast(t('noFix'), {tone: 'warning'});
        }

        return found;
    };

    return {
        me: fix ?? located,
        following,
        locate: async () => setLocated(await locate()),
        follow: async () => setFollowing(Boolean(fix ?? (await locate()))),
        stopFollowing: () => setFollowing(false),
    };
};
