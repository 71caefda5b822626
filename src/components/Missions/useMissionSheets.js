import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fileTooLarge} from '../../../rules/problems/uploads';
import {LIMITS} from '../../../rules/terms';
import {useCsvDownload} from '../../hooks/useDownload';
import {useServerCall} from '../../hooks/useServerCall';
import {useServices} from '../../hooks/useServices';

// The event has changed since the preview.
const OUTDATED = ['sheetHasProblems', 'previewOutdated'];

/** Picks a spreadsheet, previews it and imports it. `options` are the import's `sheet`, `encoding`, `columns` and `swap`. */
export const useSheetImport = (eventId) => {
    const {t, i18n} = useTranslation('missions');
    const {device} = useServices();
    const {call, busy} = useServerCall();
    const [{file, options, preview, problem}, setState] = useState({});

    const upload = (chosen, params) => {
        const data = new FormData();

        data.append('file', chosen.part);

        return call({method: 'POST', url: `/events/${eventId}/missions/import`, data, params});
    };

    const check = async (chosen, chosenOptions, cause) => {
        setState({file: chosen, options: chosenOptions, preview: chosen === file ? preview : undefined});

        const outcome =
            chosen.size > LIMITS.importBytes ? {problem: fileTooLarge().toBody(i18n.language)} : await upload(chosen, {...chosenOptions, preview: true});

        setState({file: chosen, options: chosenOptions, preview: outcome.result, problem: outcome.problem ?? cause});
    };

    const pick = () =>
        device.documents.pick().then(
            (chosen) => chosen && check(chosen, {}),
            () => setState({problem: {message: t('sheet.notOpened')}}),
        );

    const confirm = async () => {
        const outcome = await upload(file, {...options, fingerprint: preview.fingerprint});

        if (OUTDATED.includes(outcome.problem?.code)) {
            await check(file, options, outcome.problem);
        } else {
            setState({file, options, preview, problem: outcome.problem});
        }

        return outcome.result;
    };

    return {file, options, preview, problem, busy, pick, confirm, recheck: (changes) => check(file, {...options, ...changes})};
};

/** Gives `save(kind)`, which downloads the template, the missions or the results and hands the file to the system. */
export const useSheetExport = (event) => {
    const {t} = useTranslation('missions');
    const {save, busy} = useCsvDownload();

    return {save: (kind) => save({url: `/events/${event.id}/missions/${kind}.csv`}, `${event.name} - ${t(`sheet.${kind}.file`)}`), busy};
};
