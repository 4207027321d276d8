/** Interpolates linearly between the samples `(inputs[i], outputs[i])`, clamped at both ends. */
export function interpolate(inputs, outputs, input) {
  const endIndex = inputs.findIndex((value) => value >= input);
  if (endIndex === -1) return outputs.at(-1);
  if (endIndex === 0) return outputs[0];
  const startIndex = endIndex - 1;
  const fraction = (input - inputs[startIndex]) / (inputs[endIndex] - inputs[startIndex]);
  return outputs[startIndex] + fraction * (outputs[endIndex] - outputs[startIndex]);
}
