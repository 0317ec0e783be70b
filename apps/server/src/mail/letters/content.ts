export type Content = { subject: string } & ({ text: string } | { html: string });
