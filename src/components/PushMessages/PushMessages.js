import {useEffect} from 'react';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

export const PushMessages = () => {
    const {push} = useServices();
    const toast = useToast();

    useEffect(() => push.onMessage(({title, body}) => toast([title, body].filter(Boolean).join(': '), {tone: 'info'})), [push, toast]);

    return null;
};
