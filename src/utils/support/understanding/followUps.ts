const bare = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim()

/** "Why?" and its like, which mean nothing without what was said before. */
export function asksForMore(text: string): boolean {
  return (
    /^(and |so |but |ok )?(why( not| is that)?|how come|how( long| so)?|when|who|what now|now what|then what|and now|what (can|should) i do( now)?|any (news|updates?)|since when)$/.test(
      bare(text),
    ) ||
    /^(那|所以|可是)?我?(为什么|为啥|为何|怎么办|咋办|然后|现在|(还?要|得)?等?多久|什么时候|啥时候|是?谁|怎么弄|怎么操作)(不行|不能)?[呢啊呀]?$/.test(
      bare(text),
    )
  )
}

/** The last answer did not help. */
export function isDissatisfied(text: string): boolean {
  return (
    /^(no )?((that|this|it)s? )?((is |does |did )?not|isnt|doesnt|didnt) (help(ful)?|it|what i (asked|meant|mean))|^(wrong answer|useless|you dont understand)$/.test(
      bare(text),
    ) ||
    /^你?(不对|不是这个|我?问的不是这个|我?不是问这个|不是这个意思|没用|答非所问|没解决|听不懂|没听懂)[啊呀吧]?$/.test(
      bare(text),
    )
  )
}

/** "And the toner?": the same question about something else. */
export function shiftsSubject(text: string): boolean {
  return /^(and|what about|how about) |呢$/.test(bare(text))
}

export function asksForAnotherOrder(text: string): boolean {
  return /\b(another|other|different) (order|one)\b|(另一|别的|其他|另外一?)[个张笔]?订?单|另一个呢/.test(bare(text))
}

export function namesLatestOrder(text: string): boolean {
  return /\b(last|latest|most recent|newest) (order|purchase)\b|(最[近新后]|刚刚?才?下?)的?[那一]?[个张笔]?订?单|上一单/.test(
    bare(text),
  )
}

const ORDINALS = ['first|1st|1|一', 'second|2nd|2|二', 'third|3rd|3|三', 'fourth|4th|4|四'].map(
  (ordinal) => new RegExp(`^(the |第)?(${ordinal})( one| order|[个张单条])?$`),
)

/** Which of the choices "the second one" picks, or −1. */
export function pickedPosition(text: string): number {
  return ORDINALS.findIndex((ordinal) => ordinal.test(bare(text)))
}
