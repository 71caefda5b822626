import {useTranslation} from 'react-i18next';
import {useServerCall} from './useServerCall';
import {useServices} from './useServices';
import {useToast} from './useToast';

// Excel needs it to read UTF-8, and the HTTP client drops it from the answer.
const BYTE_ORDER_MARK = '\ufeff';

// The server sends nothing until it has made the whole file, for which it has a minute.
const MAKING_MS = 60 * 1000;

const useDownload = ({extension, type, responseType, contentOf}) => {
    const {t} = useTranslation('missions');
    const {device} = useServices();
    const toast = useToast();
    const {call, busy} = useServerCall();

    const save = async (request, title) => {
        const {result, problem} = await call({...request, responseType, extraWaitMs: MAKING_MS});
        const name = `${title}.${extension}`;

        if (problem) {
            return toast(problem.message, {tone: 'danger'});
        }

        return device.documents.save({name, type, ...contentOf(result)}).then(
            (saved) => saved && toast(t('sheet.saved', {name})),
            () => toast(t('sheet.notSaved'), {tone: 'danger'}),
        );
    };

    return {save, busy};
};

/** Gives `save({url, params}, title)`, which fetches a file and hands it to the system under that title. */
export const useCsvDownload = () =>
    useDownload({extension: 'csv', type: 'text/csv', responseType: 'text', contentOf: (text) => ({text: BYTE_ORDER_MARK + text.replace(/^\ufeff/, '')})});

export const usePdfDownload = () =>
    useDownload({extension: 'pdf', type: 'application/pdf', responseType: 'arraybuffer', contentOf: (buffer) => ({bytes: new Uint8Array(buffer)})});
