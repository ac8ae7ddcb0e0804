// The hosted card form's behaviour: input masks, test cards and submission.
const form = document.querySelector('form');
const inputs = [...form.querySelectorAll('input')];
const testCardButtons = [...form.querySelectorAll('.test-card')];
const submitButton = form.querySelector('[type=submit]');
const submitError = document.getElementById('submit-error');

function getDigits(text) {
  return text.replace(/\D/g, '');
}

function applyMask(mask, text) {
  const digits = [...getDigits(text)];
  let maskedText = '';
  for (const symbol of mask) {
    if (digits.length === 0) break;
    maskedText += symbol === '0' ? digits.shift() : symbol;
  }
  return maskedText;
}

function showFieldError(input, message = '') {
  input.setAttribute('aria-invalid', String(message !== ''));
  document.getElementById(`${input.name}-error`).textContent = message;
}

function setFieldValue(input, text) {
  input.value = applyMask(input.dataset.mask, text);
  showFieldError(input);
}

function markSelectedCard(selectedButton) {
  for (const button of testCardButtons) {
    button.setAttribute('aria-pressed', String(button === selectedButton));
  }
}

// The token is useless without the API key and the registration, so any parent may receive it.
function postToken(token) {
  const message = JSON.stringify({ type: 'cardToken', token });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

async function submitCard() {
  const values = Object.fromEntries(inputs.map((input) => [input.name, getDigits(input.value)]));
  const response = await fetch(window.location.href, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(values),
  });
  const { token, errors = {} } = await response.json();
  for (const input of inputs) showFieldError(input, errors[input.name]);
  inputs.find((input) => errors[input.name])?.focus();
  if (token) postToken(token);
}

for (const input of inputs) {
  input.addEventListener('input', () => {
    setFieldValue(input, input.value);
    markSelectedCard(null);
  });
}

for (const button of testCardButtons) {
  button.addEventListener('click', () => {
    const values = JSON.parse(button.dataset.values);
    for (const input of inputs) setFieldValue(input, values[input.name]);
    markSelectedCard(button);
  });
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  submitButton.disabled = true;
  submitError.hidden = true;
  try {
    await submitCard();
  } catch {
    submitError.hidden = false;
  }
  submitButton.disabled = false;
});

// Shown only now, so that no tap precedes its listener.
form.hidden = false;
