import { Readable } from "node:stream";
import { importAlerts } from "../../alerts/importAlerts.js";

/** An invented alert in the archive's layout. Any archive field given overrides what is composed. */
export function archiveRecord({
  number = 9001,
  date = "2024-05-02",
  product = "Bomba de Infusão Aurora",
  registrations = ["89999990001"],
  models = "Aurora 200",
  serials = "AU1001; AU1002",
  maker = "Nordlicht Medizin GmbH",
  holder = "Exemplo Médica Ltda",
  action = "Correção em Campo.",
  ...fields
} = {}) {
  const labelled = [
    ["Nome Comercial", product],
    ["Número de registro ANVISA", registrations.join("; ")],
    ["Classe de Risco", "III"],
    ["Modelo afetado", models],
    ["Números de série afetados", serials],
  ];
  return {
    numero_alerta: number,
    tipo_alerta: "Alerta",
    area: "Tecnovigilância",
    data_publicacao: `${date}T00:00:00.000-0300`,
    titulo: `Alerta ${number} (Tecnovigilância) - Comunicado da empresa ${holder} - ${product}.`,
    descricao_produto: labelled
      .filter(([, value]) => value)
      .map(([label, value]) => `${label}: ${value}.`)
      .join(" "),
    problema: "O equipamento pode parar sem soar o alarme.",
    acao: `Ação de Campo Código AC-7 sob responsabilidade da empresa ${holder}. ${action}`,
    fabricante: `Empresa detentora do registro: ${holder} - CNPJ: 00.000.000/0001-91. Fabricante do produto: ${maker} - Hafenweg 3, Kiel - Alemanha.`,
    recomendacoes: "Mantenha uma unidade reserva junto ao leito.",
    url_oficial: `https://example.org/alertas/${number}`,
    ...fields,
  };
}

/** An input for `importAlerts` that holds the given text or bytes. */
export function inputOf(content, name = "input") {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, open: () => Readable.from([bytes]) };
}

/** Imports records in the archive's layout or the API's, and returns the summary. */
export const loadAlerts = (services, records) =>
  importAlerts(services, [inputOf(JSON.stringify(records), "alerts.json")]);

/** An archive record as the text of its page, which an operator would paste. */
export const pageOf = (record) =>
  [
    `Número: ${record.numero_alerta}`,
    `Data de publicação: ${record.data_publicacao.slice(0, 10)}`,
    ...[
      ["Resumo:", record.titulo],
      ["Identificação do produto ou caso:", record.descricao_produto],
      ["Problema:", record.problema],
      ["Ação:", record.acao],
      ["Histórico:", [record.motivacao, record.fabricante].join("\n")],
      ["Recomendações:", record.recomendacoes],
      ["Anexos:", record.anexos?.map(({ nome }) => nome).join("\n")],
      ["Referências:", "Painéis da Tecnovigilância"],
      ["Informações Complementares:", record.informacoes_complementares],
    ].flatMap((section) => (section[1] ? section : [])),
  ].join("\n\n");
