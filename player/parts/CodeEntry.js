import {useEffect, useRef, useState} from 'preact/hooks';
import {t} from '../lib/words.js';
import {useApp} from './AppContext.js';
import {Button} from './Button.js';
import {Field} from './Field.js';
import {Note} from './Note.js';
import {useAction} from './useAction.js';

const Viewfinder = ({onEnd}) => {
    const video = useRef(null);
    const latest = useRef(null);

    latest.current = onEnd;

    useEffect(() => {
        const options = {returnDetailedScanResult: true, maxScansPerSecond: 8};
        // Most players come by a link, and never need this.
        const opening = import('qr-scanner').then(({default: QrScanner}) => new QrScanner(video.current, ({data}) => latest.current(data), options));

        opening.then((scanner) => scanner.start()).catch(() => latest.current(null));

        return () => opening.then((scanner) => scanner.destroy()).catch(() => {});
    }, []);

    return (
        <div className="viewfinder">
            <video ref={video} />
        </div>
    );
};

/** Takes a join code or an order's token, from the camera or the keyboard. */
export const CodeEntry = ({scanAtOnce = false}) => {
    const {codes} = useApp();
    const {busy, error, run} = useAction();
    const [text, setText] = useState('');
    const [camera, setCamera] = useState(scanAtOnce && window.isSecureContext ? 'on' : 'off');
    const scanning = camera === 'on';

    const handleScanEnd = (scanned) => {
        setCamera(scanned === null ? 'failed' : 'off');

        if (scanned !== null) {
            setText(scanned);
            run(() => codes.enter(scanned));
        }
    };

    const submit = (event) => {
        event.preventDefault();
        run(() => codes.enter(text));
    };

    return (
        <section>
            {scanning && <Viewfinder onEnd={handleScanEnd} />}
            {window.isSecureContext ? (
                <Button
                    primary={!scanning}
                    icon="qrcode-scan"
                    label={t(scanning ? 'code.stopScanning' : 'code.scan')}
                    onClick={() => setCamera(scanning ? 'off' : 'on')}
                />
            ) : (
                <Note tone="warning" text={t('insecure')} />
            )}
            <Note tone="warning" text={camera === 'failed' && t('code.noCamera')} />
            <form onSubmit={submit}>
                <Field label={t('code.type')} value={text} onChange={setText} error={error?.message} autocapitalize="none" enterkeyhint="go" />
                <Button type="submit" label={t('code.open')} disabled={busy} />
            </form>
        </section>
    );
};
