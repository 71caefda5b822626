import QrScanner from 'qr-scanner';
import {button, element, notice} from './elements.js';
import {t} from './words.js';

let running = null;

export const stopScanning = () => {
    running?.();
    running = null;
};

/** The elements that scan one code with the camera. */
export const scanButton = (onCode) => {
    const video = element('video');
    const viewfinder = element('div', {hidden: true}, video);
    const problem = notice('', 'alert');

    const start = async () => {
        const found = ({data}) => {
            stopScanning();
            onCode(data);
        };

        viewfinder.hidden = false;
        toggle.textContent = t('stopScanning');
        problem.textContent = '';

        const scanner = new QrScanner(video, found, {returnDetailedScanResult: true, maxScansPerSecond: 8});

        running = () => {
            scanner.destroy();
            viewfinder.hidden = true;
            toggle.textContent = t('scan');
        };

        try {
            await scanner.start();
        } catch {
            stopScanning();
            problem.textContent = t('noCamera');
        }
    };

    const toggle = button(t('scan'), () => (running ? stopScanning() : start()), 'primary');

    return [viewfinder, toggle, problem];
};
