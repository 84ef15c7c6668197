import { html } from './html.js';

/** Returns the team's name, after its logo if the PNG data `logoBase64` is given. */
export function renderTeamHeading(teamName, logoBase64) {
  const logo = logoBase64 ? html`<img src="data:image/png;base64,${logoBase64}" alt="" />` : '';
  return html`<div class="team">
    ${logo}
    <p class="team-name"><bdi>${teamName}</bdi></p>
  </div>`;
}
