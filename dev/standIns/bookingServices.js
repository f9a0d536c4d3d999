import moment from "moment";
import { useEffect, useEffectEvent, useRef } from "react";
import { colors, fonts, radii } from "@/theme";

const INPUT_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };
const FRAME_STYLE = { flex: 1, border: 0 };
const INPUT_STYLE = {
  height: 44,
  padding: "0 12px",
  border: 0,
  borderRadius: radii.control,
  backgroundColor: colors.surfaceMuted,
  color: colors.textPrimary,
  font: `16px ${fonts.bold}`,
};

/**
 * A frame hides its address from another origin, so the dev server's pages post it on each load.
 * It hides a failed load too, which a separate request detects.
 */
function PaymentWebView({ url, label, onPageLoad, onError }) {
  const frameRef = useRef(null);
  const reportError = useEffectEvent(() => onError(url));
  useEffect(() => {
    fetch(url, { method: "HEAD" }).catch(() => reportError());
  }, [url]);
  useEffect(() => {
    function handleMessage({ source, data }) {
      const isFromFrame = source === frameRef.current?.contentWindow;
      if (isFromFrame && data?.type === "navigation") onPageLoad(data.url);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onPageLoad]);
  return <iframe ref={frameRef} title={label} src={url} style={FRAME_STYLE} />;
}

function DatePicker({ label, mode, value, onChange }) {
  function handleChange({ target }) {
    if (target.value) onChange(moment(target.value, INPUT_FORMATS[mode]).toDate());
  }
  return (
    <input
      aria-label={label}
      type={mode}
      value={moment(value).format(INPUT_FORMATS[mode])}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

function pickPhoto() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
    });
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(",")[1]);
    input.onchange = () => reader.readAsDataURL(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBookingStandIns() {
  return { DatePicker, PaymentWebView, imagePicker: { pickPhoto } };
}
