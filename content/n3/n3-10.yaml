words:
  友人:
    - friend (formal) | teman (formal) | မိတ်ဆွေ
    - 大学[だいがく] の 時[とき] の 友人[ゆうじん] を 両親[りょうしん] に 紹介[しょうかい]した。: I introduced a friend from university to my parents.
  本音:
    - true feelings | isi hati sebenarnya | စိတ်ရင်းအမှန်
    - 「大丈夫[だいじょうぶ]」 と 言[い]った が、本音[ほんね] では 帰[かえ]りたかった。: I said that I was fine, but deep down I wanted to go home.
  ため息:
    - sigh | helaan napas | သက်ပြင်း
    - 通帳[つうちょう] を 見[み]て、大[おお]きな ため息[いき] が 出[で]た。: I looked at my bankbook and gave a big sigh.
  慰める:
    - to comfort | menghibur | နှစ်သိမ့်သည်
    - 試験[しけん] に 落[お]ちて 泣[な]いて いる 妹[いもうと] を 慰[なぐさ]めた。: I comforted my sister, who was crying after failing her exam.
  正直:
    - honest | jujur | ရိုးသားသော
    - 怒[おこ]らない から、正直[しょうじき] に 話[はな]して ください。: I won't be angry, so tell me honestly.
  親友:
    - best friend | sahabat | အရင်းနှီးဆုံး သူငယ်ချင်း
    - 彼女[かのじょ] は 何[なん] でも 話[はな]せる 親友[しんゆう] です。: She is my best friend, and I can tell her anything.
  悪口:
    - speaking ill of someone | menjelek-jelekkan | မကောင်းပြောစကား
    - いない 人[ひと] の 悪口[わるぐち] を 言[い]う の は よくない。: It isn't nice to speak ill of people who aren't there.
  勇気:
    - courage | keberanian | သတ္တိ
    - 勇気[ゆうき] を 出[だ]して、自分[じぶん] から 謝[あやま]った。: I plucked up my courage and apologised first.
  励ます:
    - to encourage | menyemangati | အားပေးသည်
    - 「きっと できる よ」 と、先輩[せんぱい] が 励[はげ]まして くれた。: My senior encouraged me, saying, "You can do it."
  素直:
    - open and willing; meek | penurut; lapang hati | စကားနားထောင်သော; ဟန်မဆောင်သော
    - 彼[かれ] は 注意[ちゅうい]される と、素直[すなお] に 聞[き]く。: When he is corrected, he listens willingly.
  一言:
    - a word; brief remark | sepatah kata | စကားတစ်ခွန်း
    - 遅[おく]れる なら、一言[ひとこと] 言[い]って ほしかった。: If you were going to be late, I wish you had said a word.
  言い訳:
    - excuse | dalih | ဆင်ခြေ
    - 遅刻[ちこく] の 言[い]い訳[わけ] は もう 聞[き]きたくない。: I don't want to hear any more excuses for being late.
  無視:
    - ignoring | mengabaikan | လျစ်လျူရှုခြင်း
    - あいさつ を した のに、無視[むし]された。: I said hello, but I was ignored.
  黙る:
    - to fall silent | diam; bungkam | နှုတ်ဆိတ်သည်
    - 黙[だま]って いないで、何[なに]か 言[い]って よ。: Don't just stay silent. Say something.
  冷静:
    - cool-headed | berkepala dingin | စိတ်အေးသော
    - 怒[おこ]らないで、冷静[れいせい] に 話[はな]しましょう。: Let's keep a cool head and talk without getting angry.
  友情:
    - friendship | persahabatan | သူငယ်ချင်းသံယောဇဉ်
    - 遠[とお]く 離[はな]れて も、二人[ふたり] の 友情[ゆうじょう] は 変[か]わらない。: Even far apart, their friendship does not change.
  自慢:
    - boasting; pride | membanggakan | ကြွားခြင်း
    - 石川[いしかわ] さん は 釣[つ]った 魚[さかな] を みんな に 自慢[じまん]した。: Mr Ishikawa boasted to everyone about the fish that he had caught.
  味方:
    - ally; on one's side | pihak yang membela | ကိုယ့်ဘက်သား
    - みんな が 反対[はんたい]して も、私[わたし] は あなた の 味方[みかた] です。: Even if everyone is against you, I am on your side.
  怒鳴る:
    - to yell | membentak | အော်ငေါက်သည်
    - 父[ちち] は 「うるさい！」 と 大[おお]きな 声[こえ] で 怒鳴[どな]った。: My father yelled, "Be quiet!"
  ずるい:
    - sly; unfair | curang; licik | ကောက်ကျစ်သော; မတရားသော
    - 列[れつ] に 並[なら]ばないで 先[さき]に 乗[の]る の は ずるい。: It's unfair to get on first without queuing.
  仲直り:
    - making up | berbaikan | ပြန်သင့်မြတ်ခြင်း
    - 朝[あさ] けんか を した が、夜[よる] には 仲直[なかなお]り した。: We quarrelled in the morning but had made up by evening.
  信頼:
    - trust; reliance | kepercayaan; mengandalkan | ယုံကြည်အားကိုးမှု
    - 森[もり] さん は 部下[ぶか] から 深[ふか]く 信頼[しんらい]されて いる。: Ms Mori is deeply trusted by her staff.
  印象:
    - impression | kesan | အထင်အမြင်
    - 初[はじ]めて 会[あ]った 時[とき] の 印象[いんしょう] は 「怖[こわ]い 人[ひと]」 だった。: My impression when we first met was that he was scary.
  からかう:
    - to tease | menggoda; meledek | စနောက်သည်
    - 髪[かみ] を 短[みじか]く したら、兄[あに] に からかわれた。: My brother teased me when I cut my hair short.
  気まずい:
    - awkward | canggung | မျက်နှာပူစရာကောင်းသော
    - けんか の 後[あと] で 顔[かお] を 見[み]る の は 気[き]まずい。: It is awkward to see each other after a quarrel.
  相手:
    - the other person | lawan bicara; pihak lain | တစ်ဖက်လူ
    - 話[はな]す 時[とき] は、相手[あいて] の 目[め] を 見[み]ましょう。: When you talk, look the other person in the eye.
  信用:
    - credibility; believing | kredibilitas; percaya | ယုံကြည်စိတ်ချရမှု
    - うそ ばかり 言[い]う 人[ひと] の 話[はなし] は 信用[しんよう]できない。: You can't believe someone who is always lying.
  きっかけ:
    - trigger; what started it | pemicu; awal mula | အစပြုစေသော အကြောင်း
    - 日本語[にほんご] を 始[はじ]めた きっかけ は アニメ でした。: What got me started on Japanese was anime.
  話し合う:
    - to talk over | berunding | ဆွေးနွေးတိုင်ပင်သည်
    - 将来[しょうらい] の こと を 家族[かぞく] と 話[はな]し合[あ]った。: I talked over my future with my family.
  わざと:
    - on purpose | dengan sengaja | တမင်
    - ごめん。でも、わざと 壊[こわ]した わけ じゃない んだ。: Sorry. But I didn't break it on purpose.
  他人:
    - other people; stranger | orang lain | သူစိမ်း
    - 自分[じぶん] と 他人[たにん] を 比[くら]べる こと は ない。: There is no need to compare yourself with other people.
  理解:
    - understanding | pemahaman | နားလည်ခြင်း
    - 彼[かれ] が なぜ 怒[おこ]った の か、理解[りかい]できない。: I can't understand why he got angry.
  悩む:
    - to agonise | bimbang; risau | စိတ်ရှုပ်သည်
    - 国[くに] へ 帰[かえ]る か 日本[にほん] に 残[のこ]る か、悩[なや]んで いる。: I am agonising over whether to go home or stay in Japan.
  落ち込む:
    - to feel down | murung; terpuruk | စိတ်ဓာတ်ကျသည်
    - 仕事[しごと] で ミス を して、一日[いちにち] 落[お]ち込[こ]んで いた。: I made a mistake at work and felt down all day.
  思わず:
    - involuntarily | spontan | မရည်ရွယ်ဘဲ
    - 熱[あつ]くて、思[おも]わず 声[こえ] を 出[だ]した。: It was so hot that I cried out in spite of myself.
  感情:
    - emotion | emosi | စိတ်ခံစားမှု
    - 父[ちち] は 感情[かんじょう] を あまり 顔[かお] に 出[だ]さない。: My father rarely lets his emotions show.
  納得:
    - being convinced | menerima penjelasan | လက်ခံကျေနပ်ခြင်း
    - 理由[りゆう] を 聞[き]いて、ようやく 納得[なっとく]した。: When I heard the reason, I was finally convinced.
  許す:
    - to forgive; to allow | memaafkan; mengizinkan | ခွင့်လွှတ်သည်; ခွင့်ပြုသည်
    - 何度[なんど] も 謝[あやま]ったら、彼女[かのじょ] は 許[ゆる]して くれた。: After I apologised many times, she forgave me.
  気にする:
    - to mind; to worry about | memikirkan; ambil pusing | စိတ်ထဲထားသည်
    - 小[ちい]さな 失敗[しっぱい] だ から、気[き]にしないで。: It's a small mistake, so don't worry about it.
  ほっと:
    - with relief | lega | စိတ်အေးသွားစွာ
    - 家族[かぞく] が 無事[ぶじ] だ と 聞[き]いて、ほっと した。: I was relieved to hear that my family was safe.
  機嫌:
    - mood | suasana hati | စိတ်အခြေအနေ
    - 弟[おとうと] は おなか が すく と、機嫌[きげん] が 悪[わる]く なる。: My brother gets in a bad mood when he is hungry.
  反省:
    - reflecting on one's faults | introspeksi | ကိုယ့်အမှားကို ပြန်သုံးသပ်ခြင်း
    - 言[い]いすぎた と 反省[はんせい]して います。: On reflection, I am sorry that I said too much.
  疑う:
    - to doubt; to suspect | meragukan; mencurigai | သံသယဝင်သည်
    - 財布[さいふ] が なくなって、友達[ともだち] を 疑[うたが]って しまった。: When my wallet went missing, I suspected my friend.
  腹が立つ:
    - to feel angry | jengkel; naik darah | ဒေါသထွက်သည်
    - 失礼[しつれい] な こと を 言[い]われて、腹[はら]が立[た]った。: I felt angry at being spoken to rudely.
  せっかく:
    - after all that effort | sudah susah payah | ကြိုးစားပမ်းစား လုပ်ထားရက်နဲ့
    - せっかく 作[つく]った のに、誰[だれ] も 食[た]べて くれない。: After all my effort making it, no one will eat it.
  誤解:
    - misunderstanding | salah paham | အထင်လွဲခြင်း
    - 説明[せつめい] が 足[た]りなくて、誤解[ごかい]されて しまった。: I didn't explain enough and was misunderstood.
  後悔:
    - regret | penyesalan | နောင်တ
    - あの 時[とき] 謝[あやま]らなかった こと を 後悔[こうかい]して いる。: I regret not apologising then.
  責める:
    - to blame | menyalahkan | အပြစ်တင်သည်
    - あなた の せい ではない から、自分[じぶん] を 責[せ]めないで。: It isn't your fault, so don't blame yourself.
  裏切る:
    - to betray | mengkhianati | သစ္စာဖောက်သည်
    - 信[しん]じて くれた 仲間[なかま] を 裏切[うらぎ]る わけ には いかない。: I can't betray the friends who believed in me.
  まさか:
    - surely not; never imagined | masa; tak disangka | မဖြစ်နိုင်တာ; ထင်မထားဘူး
    - まさか 彼[かれ] が うそ を 言[い]う とは 思[おも]わなかった。: I never imagined that he would lie.
  勘違い:
    - mix-up; wrong idea | salah sangka | အမှတ်မှားခြင်း
    - 約束[やくそく] は 明日[あした] だ と 勘違[かんちが]い して いた。: I had the wrong idea that we were meeting tomorrow.
  悩み:
    - a worry; trouble | masalah; beban pikiran | စိတ်သောက
    - 仕事[しごと] の 悩[なや]み を 先輩[せんぱい] に 相談[そうだん]した。: I talked to a senior about my worries at work.
  傷つける:
    - to hurt someone | melukai; menyakiti | နာကျင်စေသည်
    - 冗談[じょうだん] でも、人[ひと] を 傷[きず]つける こと が ある。: Even a joke can hurt someone.
  避ける:
    - to avoid | menghindari | ရှောင်သည်
    - けんか を して から、彼[かれ] は 私[わたし] を 避[さ]けて いる。: He has been avoiding me since we quarrelled.
  むしろ:
    - rather; if anything | justru; malah | ပြောရရင် ပိုပြီးတောင်
    - 迷惑[めいわく] ではありません。むしろ うれしい です。: It's no trouble. If anything, I'm pleased.
kanji:
  形:
    - shape | bentuk | ပုံသဏ္ဌာန်
    - Run the <bristles> of a brush round a <gate bar> to trace its <shape>.
  放:
    - release | melepaskan | လွှတ်
    - The shepherd points his <cane> in the <direction> of the hills to <release> his flock.
  石:
    - stone | batu | ကျောက်
    - With <one> <slash> of the pick, out of the cliff drops a lump as square as a <mouth>. It is a <stone>.
  伝:
    - pass on | menyampaikan | လက်ဆင့်ကမ်း
    - A <person> sends up puffs of <vapour> from a hilltop to <pass on> the news.
  信:
    - believe | percaya | ယုံကြည်
    - When a <person> stands by their <words>, you <believe> them.
  象:
    - elephant; image | gajah; citra | ဆင်; ပုံရိပ်
    - A <crouching figure> rides on what looks like a giant <pig> with tusks in its <mouth>. It is an <elephant>.
  他:
    - other | lain | အခြား
    - A <person> who meets a <snake> on this path quickly takes the <other>.
  解:
    - untie; solve | mengurai; memecahkan | ဖြေ; ဖြေရှင်း
    - A rope is tangled round the <horn> of a <cow>, and it takes a <sword> to <untie> it.
  落:
    - fall | jatuh | ကျ
    - From the tips of the <grass>, <each> bead of <water> gets ready to <fall>.
  機:
    - machine; chance | mesin; kesempatan | စက်; အခွင့်အရေး
    - Guess <how many> cogs were carved from this <tree> to build the weaving <machine>.
  反:
    - oppose | melawan | ဆန့်ကျင်
    - The waves hit the <cliff> <again> and again, but it stands there to <oppose> them.
  省:
    - reflect; leave out | merenung; menghilangkan | ပြန်သုံးသပ်; ချန်လှပ်
    - Close each <eye> for a <few> minutes at night and <reflect> on the day.
grammar:
  kuse-ni:
    means: even though (reproachful) | padahal (mencela) | ပြီးတော့များ (အပြစ်တင်)
    forms: くせに
    formation: plain verb, い-adjective, な-adjective + な, noun + の → + くせに
    explain: くせに means "even though", with scorn or reproach for a person's behaviour. Both halves are about the same person. It is blunt, so never use it to a superior.
    mistake:
      wrong: 雨[あめ] が 降[ふ]って いる くせに、試合[しあい] は 行[おこな]われた。
      right: 雨[あめ] が 降[ふ]って いる のに、試合[しあい] は 行[おこな]われた。
      why: くせに criticises a person, and both halves need the same subject.
    neighbour:
      〜のに: のに shows surprise or disappointment about anything. くせに attacks someone.
    examples:
      - 知[し]って いる <くせに>、教[おし]えて くれない。: He knows perfectly well, and yet he won't tell me.
      - 自分[じぶん] も 遅刻[ちこく]した <くせに>、人[ひと] を 責[せ]めないで よ。: Don't blame others when you were late yourself.
      - 兄[あに] は 下手[へた] な <くせに>、歌[うた] の 自慢[じまん] ばかり する。: My brother is hopeless, yet he is always boasting about his singing.
    exercises:
      - choose:
          何[なに] も 手伝[てつだ]わない <くせに>、文句[もんく] ばかり 言[い]う。: He does nothing to help, and yet all he does is grumble.
        wrong:
          おかげ で: おかげ で gives a welcome cause.
          たびに: たびに means "every time".
      - choose:
          大人[おとな] <の> くせに、あいさつ も できない の？: You're a grown-up, and you can't even say hello?
        wrong:
          だ: だ never comes before くせに.
          で: A noun is linked to くせに with の.
      - order:
          <お金[かね] が / ない / くせに>、高[たか]い 物[もの] ばかり 買[か]う。: He has no money, and yet he keeps buying expensive things.
      - spot:
          本当[ほんとう] は 好[す]き <な> くせに、嫌[きら]い だ と 言[い]う。: He really likes her, and yet he says that he doesn't.
        error: だ
        why: A な-adjective takes な before くせに.
  mono-dakara:
    means: it is just that (giving an excuse) | soalnya; habisnya | ဖြစ်နေလို့ပါ (အကြောင်းပြ)
    formation: plain form (noun or な-adjective + な) + もの だ から or もの です から
    explain: もの だ から explains that something beyond your control led you to act as you did. It is common in apologies, and becomes もん だ から in casual speech. It is not followed by an order.
    mistake:
      wrong: すみません、道[みち] が 混[こ]んで もの です から、遅[おく]れました。
      right: すみません、道[みち] が 混[こ]んで いた もの です から、遅[おく]れました。
      why: もの です から follows a plain form, not the て form.
    neighbour:
      〜ので: ので gives any reason. もの だ から pleads that you could not help it.
    examples:
      - 遅[おく]れて すみません。電車[でんしゃ] が 止[と]まった <もの です から>。: I'm sorry I'm late. It's just that the train stopped.
      - 急[きゅう] に 怒鳴[どな]られた <もの だ から>、思[おも]わず 泣[な]いて しまった。: I was yelled at so suddenly that I couldn't help crying.
      - 初[はじ]めて な <もの です から>、やり方[かた] が 分[わ]からなくて。: It's my first time, you see, so I didn't know how.
    exercises:
      - choose:
          返事[へんじ] が 遅[おく]れて ごめん。忙[いそが]しかった <もの だ から>。: Sorry for the late reply. It's just that I was busy.
        wrong:
          くせに: くせに reproaches someone else.
          わりに: わりに means "considering".
      - choose:
          すみません、子供[こども] が 病気[びょうき] <な> もの です から、早退[そうたい]します。: I'm sorry, my child is ill, you see, so I'm leaving early.
        wrong:
          だ: だ changes to な before もの.
          に: に cannot link a noun to もの.
      - type:
          規則[きそく] を <知[し]らなかった> もの です から、ここ に 止[と]めて しまいました。: I parked here because I just didn't know the rule.
        from: 知[し]る
        also: しらない
        why: Use the plain past negative before もの です から.
      - order:
          <おいしかった / もの / だ から>、つい 全部[ぜんぶ] 食[た]べちゃった。: It was just so good that I ate it all.
  wake-ga-nai:
    means: there is no way that | mana mungkin | ဘယ်လိုမှ မဖြစ်နိုင်ဘူး
    formation: plain form (な-adjective + な, noun + の) + わけ が ない
    explain: わけ が ない flatly rejects something as impossible, from what you know. It is more emotional than はず が ない. In speech, が is often dropped.
    mistake:
      wrong: あの 正直[しょうじき] な 人[ひと] が うそ を 言[い]います わけ が ない。
      right: あの 正直[しょうじき] な 人[ひと] が うそ を 言[い]う わけ が ない。
      why: The verb before わけ is in the plain form.
    neighbour:
      〜わけ ではない: わけ ではない is a soft, partial denial. わけ が ない is a total one.
    examples:
      - 親友[しんゆう] が 私[わたし] を 裏切[うらぎ]る <わけ が ない>。: There is no way my best friend would betray me.
      - こんな 量[りょう] の 仕事[しごと] が 一日[いちにち] で 終[お]わる <わけ が ありません>。: There is no way this much work can be done in a day.
      - 無視[むし]されて、平気[へいき] な <わけ が ない> でしょう。: How could I possibly be fine about being ignored?
    exercises:
      - choose:
          練習[れんしゅう]しないで、勝[か]てる わけ <が ない>。: There is no way you can win without practising.
        wrong:
          だ: わけ だ means "no wonder".
          には いかない: わけ には いかない is about duty and never follows a potential verb.
      - choose:
          君[きみ] の 誕生日[たんじょうび] を <忘[わす]れる> わけ が ない よ。: There's no way I would forget your birthday.
        wrong:
          忘[わす]れない: This would mean that you are sure to forget.
          忘[わす]れて: わけ follows a plain form.
      - type:
          毎日[まいにち] 会[あ]って いる のに、名前[なまえ] を <知[し]らない> わけ が ない。: He sees her every day, so there is no way he doesn't know her name.
        from: 知[し]る
        why: A negative before わけ が ない makes a strong "of course he does".
      - order:
          <そんな / 話[はなし] を / 信[しん]じる / わけ が / ない>。: There is no way I would believe such a story.
  furi-o-suru:
    means: pretend | berpura-pura | ချင်ယောင်ဆောင်
    forms: ふり
    formation: plain verb, い-adjective, な-adjective + な, noun + の → + ふり を する
    explain: ふり を する means acting as if something were true when it is not. The word before ふり describes the false appearance.
    mistake:
      wrong: 弟[おとうと] は 病気[びょうき] ふり を して、学校[がっこう] を 休[やす]んだ。
      right: 弟[おとうと] は 病気[びょうき] の ふり を して、学校[がっこう] を 休[やす]んだ。
      why: A noun needs の before ふり.
    neighbour:
      〜よう です: よう です is your guess from appearances. ふり says that the appearance is put on.
    examples:
      - 気[き]まずかった ので、気[き]づかない <ふり を した>。: It was awkward, so I pretended not to notice.
      - 分[わ]かった <ふり を しないで>、質問[しつもん]して ください。: Don't pretend to understand; ask.
      - 彼女[かのじょ] は 平気[へいき] な <ふり を して いる> が、本当[ほんとう] は つらい はず だ。: She is pretending to be fine, but it must really hurt.
    exercises:
      - choose:
          話[はな]したくなくて、寝[ね]た <ふり> を した。: I didn't want to talk, so I pretended to be asleep.
        wrong:
          わけ: わけ gives a reason and does not take を する.
          はず: はず shows expectation and does not take を する.
      - choose:
          ベル が 鳴[な]った が、留守[るす] <の> ふり を した。: The bell rang, but I pretended to be out.
        wrong:
          だ: だ never comes before ふり.
          を: A noun is linked to ふり with の.
      - type:
          答[こた]え を 知[し]って いた が、<知[し]らない> ふり を した。: I knew the answer but pretended not to.
        from: 知[し]る
        why: Put the false appearance in the plain negative.
      - order:
          店長[てんちょう] が 来[く]る と、ケン さん は <働[はたら]いて / いる / ふり を / する>。: When the manager comes, Ken pretends to be working.
  kke-recall:
    means: what was it again? | … ya? (mengingat-ingat) | ဘာပါလိမ့် (ပြန်စဉ်းစား)
    formation: た form, だ, だった, でした or ました + っけ
    explain: っけ checks something that you once knew but cannot quite recall. It usually follows a past form, even when you ask about the future. It is conversational, and でした っけ is its polite form.
    mistake:
      wrong: 会議[かいぎ] は 何時[なんじ] でした か っけ。
      right: 会議[かいぎ] は 何時[なんじ] でした っけ。
      why: っけ already asks the question, so か is not added before it.
    neighbour:
      〜かな: かな wonders about something unknown. っけ tries to recall something known.
    examples:
      - 約束[やくそく] は 何時[なんじ] だった <っけ>。: What time were we meeting again?
      - 失礼[しつれい] です が、お 名前[なまえ] は 何[なん] でした <っけ>。: Forgive me, what was your name again?
      - あれ、僕[ぼく]、そんな こと 言[い]った <っけ>。: Huh, did I really say that?
    exercises:
      - choose:
          けんか の きっかけ は 何[なん] だった <っけ>。: What started the quarrel again?
        wrong:
          くせに: くせに reproaches and cannot ask a question.
          とたん: とたん means "the moment that".
      - choose:
          玄関[げんかん] の かぎ、<かけた> っけ。: Did I lock the front door?
        wrong:
          かけて: っけ does not follow the て form.
          かけよう: っけ does not follow the volitional form.
      - type:
          この 話[はなし]、もう <した> っけ。: Have I told you this story already?
        from: する
        also: しました
        why: Use the past form before っけ.
      - spot:
          エマ さん の 誕生日[たんじょうび] は 明日[あした] <だ> っけ。: Is Emma's birthday tomorrow, again?
        error: な
        why: A noun takes だ or だった before っけ.
passages:
  unanswered:
    title: The message with no reply | Pesan yang tak dibalas | ပြန်စာမလာတဲ့ မက်ဆေ့ချ်
    lines:
      - ¶ 先月[せんげつ]、親友[しんゆう] の エマ に 仕事[しごと] の 悩[なや]み を 書[か]いて 送[おく]った。: Last month I wrote to my best friend Emma about my worries at work.
      - しかし、三日[みっか] 待[ま]って も 返事[へんじ] が 来[こ]なかった。: But after three days there was still no reply.
      - 「いつ でも 相談[そうだん]して と 言[い]った くせに」 と 腹[はら]が立[た]って、教室[きょうしつ] で 会[あ]った 時[とき]、私[わたし] は 気[き]づかない ふり を した。: I was angry, thinking, "And she was the one who said I could talk to her any time," so when I saw her in class I pretended not to notice.
      - ¶ 授業[じゅぎょう] の 後[あと]、エマ が 来[き]て、厚[あつ]い 封筒[ふうとう] を 私[わたし] に 渡[わた]した。: After class, Emma came over and handed me a thick envelope.
      - 「大事[だいじ] な 話[はなし] だった もの だ から、短[みじか]い 言葉[ことば] で 答[こた]えたくなかった の。」: '"It was so important that I didn''t want to answer in a few short words."'
      - 中[なか] には、私[わたし] を 励[はげ]ます 言葉[ことば] が、辞書[じしょ] で 調[しら]べた インドネシア 語[ご] で 五枚[ごまい] も 書[か]いて あった。: Inside were five whole pages of encouragement, in Indonesian that she had looked up in a dictionary.
      - 無視[むし]された と 思[おも]った の は、私[わたし] の 誤解[ごかい] だった。: My belief that she had ignored me was a misunderstanding.
      - ¶ 私[わたし] は 疑[うたが]った こと を 正直[しょうじき] に 話[はな]して 謝[あやま]った。: I told her honestly that I had doubted her, and apologised.
      - エマ も、「読[よ]んだ よ と 一言[ひとこと] 送[おく]れば よかった ね」 と 言[い]って、許[ゆる]して くれた。: Emma forgave me, and said, "I should have sent just a word to say I'd read it."
      - ¶ 相手[あいて] が 黙[だま]って いる 時[とき]、私[わたし]たち は その 理由[りゆう] を 悪[わる]い ほう に 考[かんが]え がち だ。: When someone is silent, we tend to assume the worst about why.
      - 一人[ひとり] で 答[こた]え を 決[き]める 前[まえ] に、勇気[ゆうき] を 出[だ]して 本人[ほんにん] に 聞[き]く べき な の だ と 思[おも]う。: Before settling on an answer alone, I think we should find the courage to ask them.
    questions:
      - ask: エマ さん の 返事[へんじ] が 遅[おそ]かった の は なぜ です か。
        right: 時間[じかん] を かけて 手紙[てがみ] を 書[か]いて いた から
        wrong:
          - 送[おく]られた 文章[ぶんしょう] に 気[き]づかなかった から
          - 教室[きょうしつ] で 無視[むし]されて 怒[おこ]って いた から
          - 自分[じぶん] も 仕事[しごと] の こと で 悩[なや]んで いた から
        evidence: 6
      - ask: エマ さん は 何[なに] を 反省[はんせい]して います か。
        right: 読[よ]んだ こと を すぐ 知[し]らせなかった こと
        wrong:
          - 親友[しんゆう] の 気持[きも]ち を 疑[うたが]った こと
          - 手紙[てがみ] を 長[なが]く 書[か]きすぎた こと
          - 教室[きょうしつ] で 気[き]づかない ふり を した こと
        evidence: 9
      - ask: この 人[ひと] が 一番[いちばん] 言[い]いたい こと は 何[なん] です か。
        right: 相手[あいて] の 気持[きも]ち は、勝手[かって] に 決[き]めず に 確[たし]かめる べき だ
        wrong:
          - 大事[だいじ] な 話[はなし] は、メール より 手紙[てがみ] で する べき だ
          - 相手[あいて] が 黙[だま]って いる 時[とき] は、静[しず]か に 待[ま]つ べき だ
          - 仕事[しごと] の 悩[なや]み は、一人[ひとり] で 考[かんが]える べき だ
        evidence: 11
dialogues:
  missing-cake:
    title: Who ate the cake? | Siapa yang makan kuenya? | ကိတ်မုန့် ဘယ်သူစားလဲ
    scene: home
    lines:
      - (ono) ケン、冷蔵庫[れいぞうこ] の ケーキ、食[た]べた でしょう。せっかく 楽[たの]しみ に して いた のに。: Ken, you ate the cake in the fridge, didn't you? And I was so looking forward to it.
      - (ken) 僕[ぼく] が 食[た]べる わけ が ない よ。ゆうべ は 朝[あさ] まで アルバイト だった んだ から。: There's no way I ate it. I was at work all last night.
      - (ono) 知[し]らない ふり を して も だめ。先月[せんげつ] も 食[た]べた くせに。: It's no good pretending you don't know. You ate one last month too.
      - (ken) あれ は 反省[はんせい]してる よ。でも、すぐ 疑[うたが]う の は ひどい な。おばあちゃん、昨日[きのう] 誰[だれ]か 来[こ]なかった っけ。: I'm sorry about that one. But it's mean to suspect me straight off. Grandma, didn't someone come round yesterday?
      - (ono) アニ さん が 来[き]た わ よ。落[お]ち込[こ]んで いた もの だ から、お茶[ちゃ] と、それから……あっ。: Ani did. She was feeling so down that I gave her some tea, and then… oh.
      - (ken) まさか、自分[じぶん] で 出[だ]した の？: Don't tell me you served it yourself?
      - (ono) 私[わたし] の 勘違[かんちが]い だった わ。責[せ]めて ごめん ね。許[ゆる]して くれる？: I got mixed up. I'm sorry I blamed you. Will you forgive me?
      - (ken) いい よ、気[き]にしてない。仲直[なかなお]り に、僕[ぼく] が 今[いま] から 二[ふた]つ 買[か]って くる よ。お金[かね] は おばあちゃん が 出[だ]して ね。: It's fine, I don't mind. To make up, I'll go and buy two now. You're paying, though, Grandma.
    questions:
      - ask: ケーキ が なくなった の は なぜ です か。
        right: 小野[おの] さん が アニ さん に 出[だ]した から
        wrong:
          - ケン さん が 夜中[よなか] に 食[た]べた から
          - アニ さん が 黙[だま]って 持[も]って 帰[かえ]った から
          - 小野[おの] さん が 間違[まちが]えて 捨[す]てた から
        evidence: 6
      - ask: この 後[あと]、どう します か。
        right: 小野[おの] さん の お金[かね] で、ケン さん が 買[か]い に 行[い]く
        wrong:
          - ケン さん の お金[かね] で、小野[おの] さん が 買[か]い に 行[い]く
          - ケン さん が 自分[じぶん] の お金[かね] で 買[か]い に 行[い]く
          - 小野[おの] さん が 自分[じぶん] の お金[かね] で 買[か]い に 行[い]く
        evidence: 8
checked: 何[なん] 後[あと]
