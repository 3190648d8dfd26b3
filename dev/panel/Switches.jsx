export default function Switches({ switches, values, onChange }) {
    return (
        <div className="switches">
            {switches.map(({ field, label, options }) => (
                <label key={field}>
                    {label}
                    {options ? (
                        <select
                            value={values[field]}
                            onChange={({ target }) => onChange({ [field]: options[target.selectedIndex] })}
                        >
                            {options.map((option) => (
                                <option key={option}>{option}</option>
                            ))}
                        </select>
                    ) : (
                        <input
                            type="checkbox"
                            checked={values[field]}
                            onChange={({ target }) => onChange({ [field]: target.checked })}
                        />
                    )}
                </label>
            ))}
        </div>
    );
}
