export const Toggle = ({label, hint, on, onChange}) => (
    <label className="card toggle">
        <span className="grow">
            <strong>{label}</strong> {hint && <span className="secondary">{hint}</span>}
        </span>
        <input type="checkbox" role="switch" checked={on} onChange={() => onChange(!on)} />
    </label>
);
