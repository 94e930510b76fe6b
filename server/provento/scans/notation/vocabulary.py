"""Words that tell institutions, people and a table's own labels apart."""

from provento.scans.notation.dates import MONTH_PATTERN
from provento.scans.notation.periods import PERIOD_WORD_PATTERN
from provento.scans.notation.text import WORD_END, WORD_START, match_words

TITLE_PATTERN = match_words("dra?|drº|doutora?|prof[aº]?|enf[aº]?|sra?") + r"(?:\(a\))?\.?"
SCHEDULE_PATTERN = match_words("escalas?|planto(?:es|nistas?)|plantao|turnos?|agenda")
FIRST_PERSON_PATTERN = rf"{WORD_START}(?:meus?|minhas?) (?:proxim\w+ )?{SCHEDULE_PATTERN}"
# On its own, "pessoal" greets the team or names the personnel department.
PERSONAL_HEADING_PATTERN = match_words(
    "meus?|minhas?|seus|suas?|teus|individual|(?:escala|agenda) pessoal"
)
SUBSTITUTE_COLUMN_PATTERN = match_words("substitut[oa]s?")
WORKLOAD_COLUMN_PATTERN = match_words(r"c\.? ?h|carga")
VACANCY_PATTERN = match_words("vag[oa]|descoberto|disponivel|em aberto|a definir")
SOURCE_COLUMN_PATTERN = match_words("local|hospital|unidade|institui[cç]ao|onde|estabelecimento")
PERSON_COLUMN_PATTERN = match_words(
    "nomes?|medic[oa]s?|plantonistas?|profissiona(?:l|is)|crm|prestador|cooperado|colaborador"
)

# The rest of a cell after one of these words holds dates and names that are not shifts.
REMARK_PATTERN = (
    rf"{WORD_START}(?:atualiza|emissao|emitid|gerad[oa]|impress|publicad|revis[aã]|versao|elaborad"
    r"|editad|enviad|coordena|responsavel|diretor|chefe|chefia|assinatura|obs\b|observa|legenda"
    r"|total|pagamento|pagina|cnpj|trocas?\b|duvidas|reuniao|aniversari|treinamento"
    r"|cobrindo|no lugar d|substituindo|escala de (?:ferias|folgas?)).*"
)

MAJOR_INSTITUTION_PATTERN = (
    rf"{WORD_START}(?:hospital(?!ar)|hosp\.|maternidade|santa ?casa|instituto|policlinica)"
    rf"|{match_words('hosp|upa')}"
)
_SPECIALTY = "medica|cirurgica|geral|pediatrica|obstetrica"
_INSTITUTION_START = (
    rf"{MAJOR_INSTITUTION_PATTERN}|{WORD_START}(?:mat|inst|clin|h)\.(?= ?(?:sao|santa|sta|mun))|"
    + match_words(
        rf"clinica(?! ?(?:{_SPECIALTY}))|ps|pa|ubs|usf|ama|caps|samu|unimed|funda[cç]ao|complexo"
        r"|pronto[ -]?(?:socorro|atendimento)|centro (?:medico|clinico|hospitalar|de saude)"
        r"|casa de (?:saude|parto)|beneficencia|sanatorio|posto de saude|unidade(?= [a-z])"
    )
)
_INSTITUTION_END = rf"{PERIOD_WORD_PATTERN}|{MONTH_PATTERN}|{SCHEDULE_PATTERN}|r\$|das? \d|valor"
INSTITUTION_PATTERN = (
    rf"(?:{_INSTITUTION_START})(?: 24 ?h{WORD_END}| \d\d? de [a-zç]+)?"
    rf"(?: ?(?!(?:em |de )?(?:{_INSTITUTION_END}))[a-zç']+{WORD_END}\.?(?:-(?=[a-z]))?)*"
)

# Numbers that are neither days nor amounts.
NUMBERED_LABEL_PATTERN = (
    rf"{WORD_START}(?:crm\W*(?:[a-z]{{2}}\W*)?\d[\d.]*|(?:plantonista|medico|clinico|sala|uti"
    r"|consultorio|posto|equipe|box|semana|ala|us[ab]) ?0?\d(?![\d:h/-])|r[1-5]\b)"
    r"|(?<!\d)[1-6][ºa] (?:semana|quinzena|fds|(?:fim|final) de semana|turno|andar|plantonista)"
)
SECTOR_PATTERN = match_words(
    r"uti|cti|uco|triagem|sala(?: \w+)?|consultorios?|emergencia|urgencia|enfermarias?|porta"
    r"|ambulatorio|(?:centro|bloco) (?:cirurgico|obstetrico)|clinic[ao]s?|cirurgi(?:a|ao|c[ao])"
    r"|adulto|infantil|neonatal|geral|pediatr\w+|obstetr\w+|ortoped\w+|anestesi\w+|\w+log(?:ia|ista)"
    r"|vermelha|amarela|verde|retaguarda|sobreaviso|rotina|diarista|visita|apoio|refor[cç]o|extra"
    r"|acolhimento|estabiliza[cç]ao|fluxista|interna[cç]ao|intercorrencias?|regula[cç]ao|trauma"
)
LABEL_PATTERN = "|".join(
    (
        PERSONAL_HEADING_PATTERN,
        SCHEDULE_PATTERN,
        SUBSTITUTE_COLUMN_PATTERN,
        VACANCY_PATTERN,
        SOURCE_COLUMN_PATTERN,
        PERSON_COLUMN_PATTERN,
        SECTOR_PATTERN,
        match_words(
            r"datas?|dia|sem|semana|mes|ano|horarios?|horas?|periodo|entrada|saida|inicio|fim"
            r"|termino|valor|setor|equipe|fun[cç]ao|cargo|vinculo|especialidade|matricula|ch|pessoal"
            r"|feriado|residente|confirmado|reais|crm|carga|posto|servidor|clt|pj"
        ),
        # After a word or an initial, "Dias" is a surname.
        match_words(r"(?<![a-z.] )(?<!\.)dias|n?os dias"),
        r"r\$",
    )
)
