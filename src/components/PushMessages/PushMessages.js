import {use, useEffect} from 'react';
import {Vibration} from 'react-native';
import {NavigationContainerRefContext} from '@react-navigation/native';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

// A longer toast would cover the screen. A tap leads to the whole notice.
const MOST_LETTERS = 160;

const shorten = (text) => ([...text].length > MOST_LETTERS ? `${[...text].slice(0, MOST_LETTERS).join('')}…` : text);

export const PushMessages = () => {
    const {push} = useServices();
    const navigation = use(NavigationContainerRefContext);
    const toast = useToast();

    useEffect(
        () =>
            push.onMessage(({title, body, eventId}) => {
                const onPress = () => eventId && navigation.navigate('Notices', {eventId});

                toast(shorten([title, body].filter(Boolean).join(': ')), {tone: 'info', onPress});
                Vibration.vibrate();
            }),
        [navigation, push, toast],
    );

    return null;
};
