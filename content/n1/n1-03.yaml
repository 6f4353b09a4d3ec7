words:
  温まる:
    - to get warm | menjadi hangat | နွေးလာသည်
    - 熱[あつ]い スープ を 飲[の]む と、体[からだ] が 温[あたた]まる。: Hot soup warms you up.
  閉じる:
    - to close (eyes, a book) | memejamkan; menutup | မှိတ်သည်; ပိတ်သည်
    - 髪[かみ] に お湯[ゆ] を かけます から、目[め] を 閉[と]じて ください。: I'm going to rinse your hair, so please close your eyes.
  努める:
    - to make an effort | berupaya | ကြိုးစားအားထုတ်သည်
    - 職員[しょくいん] 全員[ぜんいん] で 事故[じこ] の 防止[ぼうし] に 努[つと]めて います。: All the staff make an effort to prevent accidents.
  日記:
    - diary | buku harian | နေ့စဉ်မှတ်တမ်း
    - 祖母[そぼ] は 五十年間[ごじゅうねんかん]、毎晩[まいばん] 日記[にっき] を 書[か]いて いる。: My grandmother has written her diary every night for fifty years.
  嫌う:
    - to dislike | membenci; tidak suka | မနှစ်သက်ဖြစ်သည်
    - 父[ちち] は 人[ひと] に 手伝[てつだ]われる の を 嫌[きら]う。: My father dislikes being helped.
  措置:
    - measure; step | tindakan (kebijakan) | အရေးယူ ဆောင်ရွက်ချက်
    - 感染[かんせん] を 防[ふせ]ぐ ため、面会[めんかい] を 制限[せいげん]する 措置[そち] を 取[と]った。: We took the step of limiting visits to prevent infection.
  意思:
    - one's wishes | kemauan | ကိုယ်ပိုင်ဆန္ဒ
    - どこ で 暮[く]らす か は、本人[ほんにん] の 意思[いし] を 尊重[そんちょう]します。: We respect the person's own wishes about where to live.
  骨髄:
    - bone marrow | sumsum tulang | ရိုးတွင်းခြင်ဆီ
    - 血液[けつえき] は 骨髄[こつずい] で 作[つく]られる。: Blood is made in the bone marrow.
  受け止める:
    - to take in; to catch | menerima dengan lapang; menangkap | လက်ခံနားလည်သည်; ဖမ်းယူသည်
    - 否定[ひてい]せず に、まず 相手[あいて] の 不安[ふあん] を 受[う]け止[と]めましょう。: Don't contradict them; first take in their anxiety.
  高齢:
    - advanced age | usia lanjut | အသက်ကြီးခြင်း
    - 父[ちち] は 高齢[こうれい] の ため、運転[うんてん] を やめた。: My father gave up driving because of his advanced age.
  看護:
    - nursing | keperawatan | သူနာပြုစုခြင်း
    - 姉[あね] は 大学[だいがく] で 看護[かんご] を 学[まな]んで いる。: My sister is studying nursing at university.
  対話:
    - dialogue | dialog | အပြန်အလှန် ဆွေးနွေးခြင်း
    - 家族[かぞく] と の 対話[たいわ] を 重[かさ]ねて、方針[ほうしん] を 決[き]めた。: We settled on an approach through repeated dialogue with the family.
  終始:
    - from start to finish | dari awal sampai akhir | အစမှအဆုံး
    - 孫[まご] が 来[き]た 日[ひ]、祖母[そぼ] は 終始[しゅうし] 笑顔[えがお] だった。: The day her grandchild came, Grandma smiled from start to finish.
  長寿:
    - long life | panjang umur | အသက်ရှည်ခြင်း
    - 百歳[ひゃくさい] の 誕生日[たんじょうび] に、みんな で 長寿[ちょうじゅ] を 祝[いわ]った。: On her hundredth birthday we all celebrated her long life.
  拘束:
    - restraint | pengekangan | ချုပ်နှောင်ခြင်း
    - この 施設[しせつ] では、利用者[りようしゃ] の 体[からだ] を ベルト で 拘束[こうそく]しません。: At this home we do not restrain residents with belts.
  自主:
    - on one's own initiative | mandiri; atas kemauan sendiri | ကိုယ့်သဘောနှင့်ကိုယ်
    - リハビリ の ない 日[ひ] も、自主[じしゅ] 練習[れんしゅう] を 続[つづ]けて いる。: Even on days without rehab, he keeps practising on his own.
  視覚:
    - sense of sight | indra penglihatan | အမြင်အာရုံ
    - 視覚[しかく] に 障害[しょうがい] の ある 方[かた] には、声[こえ] で 料理[りょうり] の 位置[いち] を 伝[つた]える。: We tell people with impaired sight where each dish is.
  頻繁:
    - frequent | sering sekali | မကြာခဏ ဖြစ်သော
    - 最近[さいきん]、夜中[よなか] に 頻繁[ひんぱん] に トイレ に 起[お]きる。: Lately he gets up frequently in the night to use the toilet.
  裸:
    - naked | telanjang | ကိုယ်လုံးတီး
    - 裸[はだか] に なる 前[まえ] に、浴室[よくしつ] を 暖[あたた]めて おきます。: We warm the bathroom before they undress.
  奉仕:
    - voluntary service | pengabdian; bakti | လုပ်အားဒါန
    - 地元[じもと] の 高校生[こうこうせい] が 奉仕[ほうし] 活動[かつどう] で 庭[にわ] を 掃除[そうじ]して くれた。: Local students cleaned the garden for us as community service.
  軽減:
    - lightening; reduction | peringanan | လျှော့ပေါ့ခြင်း
    - この 機械[きかい] で 腰[こし] の 負担[ふたん] を 軽減[けいげん]できる。: This machine can lighten the load on your back.
  点字:
    - braille | huruf braille | မျက်မမြင်စာ
    - エレベーター の ボタン には 点字[てんじ] が 付[つ]いて いる。: The lift buttons have braille on them.
  安らぐ:
    - to feel at peace | merasa tenteram | စိတ်အေးချမ်းသည်
    - 故郷[こきょう] の 歌[うた] を 聞[き]く と、心[こころ] が 安[やす]らぐ。: I feel at peace when I hear songs from home.
  虐待:
    - abuse | penganiayaan | ညှဉ်းပန်းနှိပ်စက်ခြင်း
    - 食事[しょくじ] を 与[あた]えない こと も 虐待[ぎゃくたい] に 当[あ]たる。: Withholding meals also counts as abuse.
  過労:
    - overwork | kelelahan kerja | အလုပ်ပင်ပန်းလွန်ခြင်း
    - 一人[ひとり] で 介護[かいご] を 続[つづ]けた 娘[むすめ] が 過労[かろう] で 倒[たお]れた。: The daughter, who had been caring alone, collapsed from overwork.
  処置:
    - treatment (of a wound) | penanganan medis | ဆေးကုသ ပြုစုခြင်း
    - 看護師[かんごし] が すぐ に 傷[きず] の 処置[しょち] を した。: The nurse treated the wound at once.
  萎縮:
    - shrinking; cowering | menyusut; menciut | ကျုံ့ခြင်း; ကြောက်ရွံ့တွန့်ဆုတ်ခြင်း
    - 寝[ね]て ばかり いる と、足[あし] の 筋肉[きんにく] が 萎縮[いしゅく]する。: If you stay in bed all the time, your leg muscles waste away.
  見違える:
    - to hardly recognise | pangling | မမှတ်မိလောက်အောင် ဖြစ်သည်
    - 髪[かみ] を 切[き]ったら、見違[みちが]える ほど 若[わか]く なった。: After a haircut she looked so young that I hardly recognised her.
  晩年:
    - last years of life | masa akhir hayat | ဘဝနှောင်းပိုင်း
    - 祖父[そふ] は 晩年[ばんねん] を 海[うみ] の 近[ちか]く で 過[す]ごした。: My grandfather spent his last years near the sea.
  老衰:
    - decline from old age | uzur | ဇရာကြောင့် ယိုယွင်းခြင်း
    - 祖母[そぼ] は 九十八歳[きゅうじゅうはっさい] の とき、老衰[ろうすい] で 亡[な]くなった。: My grandmother died of old age at ninety-eight.
  窒息:
    - choking; suffocation | tersedak hingga tak bernapas | အသက်ရှူလမ်း ပိတ်ခြင်း
    - 餅[もち] は 窒息[ちっそく] の 危険[きけん] が ある ので、小[ちい]さく 切[き]ります。: Rice cakes are a choking risk, so we cut them small.
  兆候:
    - warning sign | gejala awal | ရှေ့ပြေးလက္ခဏာ
    - 同[おな]じ 質問[しつもん] を 繰[く]り返[かえ]す の は、認知症[にんちしょう] の 兆候[ちょうこう] かもしれない。: Repeating the same question may be a sign of dementia.
  圧迫:
    - pressing; pressure | penekanan | ဖိထားခြင်း
    - 血[ち] が 止[と]まる まで、傷[きず] を 強[つよ]く 圧迫[あっぱく]して ください。: Press firmly on the wound until the bleeding stops.
  盲導犬:
    - guide dog | anjing pemandu | မျက်မမြင် လမ်းပြခွေး
    - 仕事[しごと] 中[ちゅう] の 盲導犬[もうどうけん] に 触[さわ]って は いけません。: You must not touch a guide dog while it is working.
  慕う:
    - to look up to fondly | menyayangi dan mengagumi | ချစ်ခင်လေးစားသည်
    - 後輩[こうはい] は みんな 森[もり] さん を 母親[ははおや] の よう に 慕[した]って いる。: The junior staff all look up to Ms Mori like a mother.
  気配り:
    - attentiveness | sikap penuh perhatian | အလိုက်သိ ဂရုစိုက်မှု
    - 黙[だま]って 毛布[もうふ] を 掛[か]けて くれる 気配[きくば]り が うれしい。: I love the attentiveness of someone quietly putting a blanket over me.
  放置:
    - leaving unattended | pembiaran | ပစ်ထားခြင်း
    - 小[ちい]さな 傷[きず] でも、放置[ほうち]する と 悪化[あっか]する。: Even a small wound gets worse if left unattended.
  拒む:
    - to refuse | menolak | ငြင်းဆန်သည်
    - 入浴[にゅうよく] を 拒[こば]む の には、何[なに] か 理由[りゆう] が ある はず だ。: There must be some reason why he refuses to bathe.
  脱水:
    - dehydration; spin-drying | dehidrasi; pemerasan cucian | ရေဓာတ်ခန်းခြင်း; ရေညှစ်ခြင်း
    - 夏[なつ] は 脱水[だっすい] を 防[ふせ]ぐ ため、何度[なんど] も お茶[ちゃ] を 勧[すす]める。: In summer we offer tea again and again to prevent dehydration.
  聴覚:
    - sense of hearing | indra pendengaran | အကြားအာရုံ
    - 聴覚[ちょうかく] が 衰[おとろ]える と、高[たか]い 音[おと] から 聞[き]こえにくく なる。: As hearing declines, high sounds are the first to become hard to hear.
  愚痴:
    - grumbling | keluh kesah | ညည်းညူခြင်း
    - 夜勤[やきん] の 後[あと]、同僚[どうりょう] に 少[すこ]し 愚痴[ぐち] を こぼした。: After the night shift I had a little grumble to a colleague.
  和らげる:
    - to ease | meredakan | သက်သာစေသည်
    - 背中[せなか] を 温[あたた]めて、痛[いた]み を 和[やわ]らげる。: We warm the back to ease the pain.
  憩い:
    - rest and relaxation | istirahat santai | အပန်းဖြေခြင်း
    - この 庭[にわ] は お年寄[としよ]り の 憩[いこ]い の 場[ば] に なって いる。: This garden has become a place for the elderly to relax.
  何気ない:
    - casual; offhand | sambil lalu; tanpa maksud | အမှတ်တမဲ့ဖြစ်သော
    - 何気[なにげ]ない 会話[かいわ] から 体調[たいちょう] の 変化[へんか] に 気[き]づく こと も ある。: Sometimes a casual chat alerts us to a change in someone's health.
  錯覚:
    - illusion; false impression | ilusi; salah kesan | အထင်မှား အမြင်မှား
    - 床[ゆか] の 模様[もよう] を 穴[あな] だ と 錯覚[さっかく]して、立[た]ち止[ど]まる 人[ひと] も いる。: Some people stop because they mistake the pattern on the floor for a hole.
  慈悲:
    - mercy; compassion | welas asih | မေတ္တာကရုဏာ
    - お寺[てら] で、すべて の 命[いのち] に 慈悲[じひ] の 心[こころ] を 持[も]つ よう 教[おそ]わった。: At the temple I was taught to have compassion for every living thing.
  余生:
    - remaining years | sisa hidup | ကျန်ရှိသည့် ဘဝသက်တမ်း
    - 退職[たいしょく]したら、田舎[いなか] で 静[しず]か に 余生[よせい] を 送[おく]りたい。: When I retire, I want to spend my remaining years quietly in the country.
  行き届く:
    - to be thorough | terurus dengan teliti | နေရာစေ့ ဂရုစိုက်ထားသည်
    - この ホーム は 隅[すみ] まで 掃除[そうじ] が 行[い]き届[とど]いて いる。: This home is thoroughly cleaned, right into the corners.
  身近:
    - close to one; familiar | dekat; akrab | ကိုယ်နှင့် နီးစပ်သော
    - 介護[かいご] は 誰[だれ] にとって も 身近[みぢか] な 問題[もんだい] だ。: Care is an issue close to everyone.
  股:
    - crotch; groin | selangkangan | ပေါင်ခြား
    - おむつ を 替[か]える とき は、股[また] の 周[まわ]り も 優[やさ]しく 洗[あら]う。: When changing a pad, wash gently round the groin too.
  和む:
    - to soften; to relax | menjadi hangat (suasana) | စိတ်ကြည်နူး ပြေလျော့သည်
    - 猫[ねこ] が 入[はい]って きて、その 場[ば] の 空気[くうき] が 和[なご]んだ。: A cat came in, and the mood in the room softened.
  妄想:
    - delusion | waham; khayalan | စိတ်ထင်ယောင်မှားခြင်း
    - 財布[さいふ] を 盗[ぬす]まれた という 妄想[もうそう] は、認知症[にんちしょう] で よく 見[み]られる。: The delusion that one's purse has been stolen is common in dementia.
  ぬくもり:
    - warmth | kehangatan | နွေးထွေးမှု
    - 握[にぎ]った 手[て] の ぬくもり が 今[いま] も 忘[わす]れられない。: I still cannot forget the warmth of the hand I held.
  眼差し:
    - gaze; look | tatapan | အကြည့်
    - 祖父[そふ] は 優[やさ]しい 眼差[まなざ]し で 孫[まご] を 見[み]つめて いた。: The old man was watching his grandchild with a gentle gaze.
  献身:
    - devotion | pengorbanan diri | ကိုယ်ကျိုးစွန့် ပေးဆပ်ခြင်း
    - 家族[かぞく] の 献身[けんしん] だけ に 頼[たよ]る 介護[かいご] は 長[なが]く 続[つづ]かない。: Care that relies only on a family's devotion does not last.
  熟睡:
    - sound sleep | tidur nyenyak | နှစ်နှစ်ခြိုက်ခြိုက် အိပ်ပျော်ခြင်း
    - 昼[ひる] に 散歩[さんぽ]した 日[ひ] は、朝[あさ] まで 熟睡[じゅくすい]できる。: On days when I take a walk, I can sleep soundly until morning.
  朗らか:
    - cheerful | ceria | ရွှင်လန်းသော
    - アニ さん の 朗[ほが]らか な 笑[わら]い声[ごえ] が 廊下[ろうか] に 響[ひび]く。: Ani's cheerful laugh rings down the corridor.
  顎:
    - chin; jaw | dagu; rahang | မေးစေ့; မေးရိုး
    - 飲[の]み込[こ]む とき は、顎[あご] を 少[すこ]し 引[ひ]いて ください。: Tuck your chin in a little when you swallow.
  しゃっくり:
    - hiccups | cegukan | ကြို့ထိုးခြင်း
    - 水[みず] を 飲[の]んで も しゃっくり が 止[と]まらない。: My hiccups won't stop, even after drinking water.
  潤す:
    - to moisten | membasahi | စိုစွတ်စေသည်
    - 食事[しょくじ] の 前[まえ] に、お茶[ちゃ] で 口[くち] を 潤[うるお]しましょう。: Let's moisten your mouth with some tea before the meal.
  幻覚:
    - hallucination | halusinasi | မရှိသည်ကို မြင်ကြားခြင်း
    - 部屋[へや] に 知[し]らない 子供[こども] が いる という 幻覚[げんかく] を 見[み]る そう だ。: They say she has hallucinations of a strange child in her room.
  生きがい:
    - reason for living | makna hidup | အသက်ရှင်ရကျိုး
    - 野菜[やさい] を 育[そだ]てる こと が 小野[おの] さん の 生[い]きがい だ。: Growing vegetables is what Mrs Ono lives for.
  頬張る:
    - to stuff one's mouth | menjejali mulut | ပါးစပ်အပြည့် စားသည်
    - パン を 一度[いちど] に 頬張[ほおば]る と 危[あぶ]ない です よ。: It is dangerous to stuff all that bread in your mouth at once.
  四肢:
    - the four limbs | keempat anggota gerak | ခြေလက်လေးဖက်
    - 転倒[てんとう] の 後[あと]、四肢[しし] の 動[うご]き に 異常[いじょう] は なかった。: After the fall there was nothing abnormal in the movement of the limbs.
  徘徊:
    - wandering about | berkeliaran | ဦးတည်ရာမဲ့ လျှောက်သွားခြင်း
    - 夜[よる] の 徘徊[はいかい] に 見[み]えて も、本人[ほんにん] には 目的[もくてき] が ある。: It may look like night-time wandering, but the person has a purpose.
  仰向け:
    - lying face up | telentang | ပက်လက်
    - 天井[てんじょう] が 見[み]える よう に、仰向[あおむ]け に 寝[ね]て ください。: Please lie on your back so that you can see the ceiling.
  拭う:
    - to wipe away | menyeka | သုတ်ဖယ်သည်
    - タオル で 額[ひたい] の 汗[あせ] を そっと 拭[ぬぐ]った。: I gently wiped the sweat from his brow with a towel.
  麻痺:
    - paralysis | kelumpuhan | အကြောသေခြင်း
    - 右手[みぎて] に 麻痺[まひ] が ある ので、左手[ひだりて] で 食事[しょくじ] を する。: Her right hand is paralysed, so she eats with her left.
  脊椎:
    - spine | tulang belakang | ကျောရိုး
    - 骨[ほね] が 弱[よわ]い と、転[ころ]んだ だけ で 脊椎[せきつい] を 骨折[こっせつ]する こと が ある。: With weak bones, a mere fall can fracture the spine.
  身寄り:
    - relatives to rely on | sanak saudara | အားကိုးရာ ဆွေမျိုး
    - 身寄[みよ]り の ない お年寄[としよ]り を 地域[ちいき] で 支[ささ]える。: The community supports old people who have no relatives.
  ぐったり:
    - limp; exhausted | lemas | ပျော့ခွေနေ
    - 熱[ねつ] が 高[たか]く、朝[あさ] から ぐったり して います。: She has a high fever and has been limp since morning.
  潤う:
    - to become moist; to profit | menjadi lembap; makmur | စိုပြည်လာသည်
    - クリーム を 塗[ぬ]る と、乾[かわ]いた 肌[はだ] が 潤[うるお]う。: Dry skin regains its moisture when you put cream on.
  くすぐったい:
    - ticklish | geli | ကလိထိုးသလို ယားသော
    - 足[あし] の 裏[うら] を 洗[あら]われる と くすぐったい。: It tickles when the soles of my feet are washed.
  唾:
    - saliva | ludah | တံတွေး
    - 梅干[うめぼ]し を 見[み]た だけ で 唾[つば] が 出[で]て くる。: Just seeing a pickled plum makes my mouth water.
  長椅子:
    - bench; couch | bangku panjang | ခုံတန်းရှည်
    - 廊下[ろうか] の 長椅子[ながいす] に 並[なら]んで 座[すわ]った。: We sat side by side on the bench in the corridor.
  痩身:
    - lean figure; slimming | tubuh kurus; pelangsingan | ပိန်သွယ်သော ကိုယ်ခန္ဓာ
    - 青木[あおき] さん は 痩身[そうしん] だ が、足[あし] は 今[いま] も 丈夫[じょうぶ] だ。: Mr Aoki has a lean figure, but his legs are still strong.
  バリアフリー:
    - step-free; accessible | ramah difabel | အတားအဆီးကင်း
    - 車[くるま]いす でも 暮[く]らせる よう に、家[いえ] を バリアフリー に した。: We made the house accessible so that one can live there in a wheelchair.
  自尊心:
    - self-respect | harga diri | ကိုယ့်ကိုယ်ကိုယ် လေးစားစိတ်
    - 子供[こども] の よう に 扱[あつか]う と、相手[あいて] の 自尊心[じそんしん] を 傷[きず]つける。: Treating people like children wounds their self-respect.
  失禁:
    - incontinence | inkontinensia; mengompol | ဆီးဝမ်း မထိန်းနိုင်ခြင်း
    - 失禁[しっきん] が あって も、責[せ]めず に 着替[きが]え を 手伝[てつだ]う。: If there is incontinence, we help them change without any blame.
  よろける:
    - to stagger | terhuyung | ယိမ်းယိုင်သွားသည်
    - 立[た]ち上[あ]がった とたん、よろけて 壁[かべ] に 手[て] を ついた=突く。: The moment he stood up, he staggered and put a hand on the wall.
  うつ伏せ:
    - lying face down | tengkurap | မှောက်လျက်
    - 背中[せなか] に 薬[くすり] を 塗[ぬ]ります から、うつ伏[ぶ]せ に なって ください。: I am going to put ointment on your back, so please lie face down.
  眉間:
    - between the eyebrows | antara kedua alis | မျက်ခုံးနှစ်ခုကြား
    - 眉間[みけん] に しわ を 寄[よ]せて いる の は、痛[いた]み の せい かもしれない。: The furrow between her brows may be due to pain.
  段差:
    - step; change in level | beda tinggi lantai | ကြမ်းခင်း အနိမ့်အမြင့်
    - 玄関[げんかん] に 段差[だんさ] が あります から、足元[あしもと] に 気[き]をつけて。: There is a step at the entrance, so watch your feet.
  寄り添う:
    - to stay close to | mendampingi | အနီးကပ် ဖေးမသည်
    - 利用者[りようしゃ] の 気持[きも]ち に 寄[よ]り添[そ]う 介護[かいご] を 目指[めざ]して いる。: We aim for care that stays close to how residents feel.
  むくみ:
    - swelling (from fluid) | sembap | ဖောရောင်ခြင်း
    - 夕方[ゆうがた] に なる と、足[あし] の むくみ で 靴[くつ] が きつく なる。: By evening my feet swell and my shoes get tight.
  羞恥心:
    - sense of shame | rasa malu | ရှက်စိတ်
    - 着替[きが]え の とき は 羞恥心[しゅうちしん] に 配慮[はいりょ]して、カーテン を 閉[し]める。: We draw the curtain for changing, to spare their embarrassment.
  寄り掛かる:
    - to lean on | bersandar | မှီသည်
    - 疲[つか]れたら、私[わたし] の 肩[かた] に 寄[よ]り掛[か]かって ください。: If you get tired, lean on my shoulder.
  おっくう:
    - too much effort | enggan; malas | လုပ်ရမှာ ပျင်းရိသော
    - 年[とし] を 取[と]る と、外[そと] に 出[で]る の が おっくう に なる。: As you get older, going out starts to feel like too much effort.
  喉元:
    - base of the throat | pangkal leher | လည်ချောင်းရင်း
    - 苦[くる]しそう だった ので、喉元[のどもと] の ボタン を 外[はず]した。: He seemed to be struggling, so I undid the button at his throat.
  床ずれ:
    - bedsore | luka baring | အိပ်ရာဖိနာ
    - 床[とこ]ずれ を 防[ふせ]ぐ ため、二時間[にじかん] ごと に 体[からだ] の 向[む]き を 変[か]える。: We turn her every two hours to prevent bedsores.
kanji:
  昧:
    - dim | remang | မှုန်ဝါး
    - The <sun> is <not yet> up, and everything is <dim>.
  措:
    - take measures | mengambil tindakan | စီမံဆောင်ရွက်
    - Your <hand> reaches for the manual written <long ago>. It is time to <take measures>.
  髄:
    - marrow | sumsum | ခြင်ဆီ
    - Inside each <bone> you <have> a hidden <road>, packed with <marrow>.
  護:
    - protect | melindungi | ကာကွယ်
    - With soft <words> you hide the <small bird> in the <grass> <again>, a life to <protect>.
  寿:
    - long life | panjang umur | အသက်ရှည်
    - Grandfather's beard grows an <inch> with a <slash> of white for each of <three> generations. That is <long life>.
  拘:
    - detain | menahan | ချုပ်နှောင်
    - A <hand> on your shoulder and one short <phrase> are all the police need to <detain>.
  頻:
    - frequent | sering | မကြာခဏ
    - You <walk> up and down scratching your <head>, and the turns grow more <frequent>.
  裸:
    - naked | telanjang | ကိုယ်လုံးတီး
    - Peel the <clothes> off a <fruit> and it is <naked>.
  奉:
    - offer up | mempersembahkan | ဆက်ကပ်
    - A <person> bows <three> times and lifts <two> cakes on a <rod>, a gift to <offer up>.
  萎:
    - wither | layu | ညှိုးနွမ်း
    - You <entrust> your <grass> to a forgetful neighbour and come home to see it <wither>.
  縮:
    - shrink | menyusut | ကျုံ့
    - They wash your sweater too hot at the <inn>, and every <thread> begins to <shrink>.
  盲:
    - blind | buta | မျက်မမြင်
    - Let the light in the <eye> <perish>, and one is <blind>.
  慕:
    - yearn for | merindukan | တမ်းတ
    - At <dusk> your <heart> turns to the one you <yearn for>.
  愚:
    - foolish | bodoh | မိုက်မဲ
    - Follow the <monkey> in your <heart>, and you will do something <foolish>.
  痴:
    - senseless | dungu | အသိမဲ့
    - Feverish on a <sickbed>, you forget all you <know> and your talk is <senseless>.
  憩:
    - take a rest | beristirahat | အပန်းဖြေ
    - With <tongue> hanging out, the dog stops to catch its <breath> and <take a rest>.
  股:
    - thigh | paha | ပေါင်
    - Walking under the <moon>, the guard taps his <club> against his <thigh>.
  妄:
    - delusion | khayalan | ထင်ယောင်မှား
    - He saw the <woman> <perish> years ago, yet lays her place at table. It is a <delusion>.
  眼:
    - eyeball | bola mata | မျက်လုံး
    - The doctor lifts the lid of your <eye> to <stare> at the <eyeball>.
  熟:
    - ripen | matang | မှည့်
    - Summer heat like <flames> makes the <round> fruit you will <enjoy> slowly <ripen>.
  睡:
    - sleep | tidur | အိပ်စက်
    - The lid of each <eye> begins to <droop>, and you <sleep>.
  朗:
    - cheerful | ceria | ရွှင်လန်း
    - A <good> bright <moon> makes everyone <cheerful>.
  顎:
    - jaw | rahang | မေးရိုး
    - Pass a <bent twig> from <mouth> to <mouth> with no hands, and the part of your <head> that aches is the <jaw>.
  頰:
    - cheek | pipi | ပါး
    - A <big> father has a little <person> on his left and a <person> on his right. On each side of his <head> they kiss a <cheek>.
  肢:
    - limb | anggota gerak | ခြေလက်
    - Crawling home under the <moon>, you need the <support> of every <limb>.
  麻:
    - hemp | rami | ပိုက်ဆံလျှော်
    - In the <shed> a whole <grove> of stalks hangs drying. It is <hemp>.
  脊:
    - backbone | tulang punggung | ကျောရိုး
    - The <moon> shows <two> ribs on the left and <two> on the right of a thin <person>, and between them the <backbone>.
  椎:
    - vertebra | ruas tulang belakang | ကျောရိုးဆစ်
    - A <small bird> hops up a knobbly <tree> as if each knob were a <vertebra>.
  唾:
    - saliva | ludah | တံတွေး
    - Let your <mouth> <droop> as you doze, and out comes <saliva>.
  椅:
    - chair | kursi | ကုလားထိုင်
    - A <tree> has grown into a <strange> shape with a seat and a back. It is a <chair>.
  痩:
    - grow thin | menjadi kurus | ပိန်
    - From the <sickbed> you <report> <again> that you could not eat, and so you <grow thin>.
  伏:
    - lie face down | tiarap | မှောက်
    - A <person> says "Down!" and joins the <dog> to show it how to <lie face down>.
  眉:
    - eyebrow | alis | မျက်ခုံး
    - Above the <eye> lies a furry <lying body>, thin as a <rod>. It is the <eyebrow>.
  羞:
    - ashamed | malu | ရှက်
    - With shears in his <fist>, the farmer bares the <sheep> in one <slash>. It stands there <ashamed>.
  喉:
    - throat | tenggorokan | လည်ချောင်း
    - The <marquis> opens his <mouth> for the doctor and shows a very noble <throat>.
grammar:
  nagara-ni:
    means: just as one is; while remaining | dalam keadaan tetap | အဲဒီအတိုင်းပဲ
    formation: stem or noun + ながら に (して); ながら の + noun
    explain: This ながら means that a state stays as it is. It lives in a few set phrases, such as 生[う]まれながら に (from birth), 涙[なみだ] ながら に (in tears), 居[い]ながら に して (without leaving) and 昔[むかし] ながら の (unchanged from old times).
    mistake:
      wrong: 昔[むかし] ながら に 味[あじ] が 懐[なつ]かしい。
      right: 昔[むかし] ながら の 味[あじ] が 懐[なつ]かしい。
      why: Before a noun, use ながら の.
    neighbour:
      〜ながら も: ながら も means "although". ながら に describes an unchanged state.
    examples:
      - 娘[むすめ] さん は 介護[かいご] の 苦労[くろう] を 涙[なみだ] <ながら に> 語[かた]った。: In tears, the daughter told of the hardships of caring.
      - 人[ひと] は 誰[だれ] でも 生[う]まれ<ながら に> 自由[じゆう] だ。: Every person is free from birth.
      - 今[いま] は 家[いえ] に 居[い]<ながら に> して、医者[いしゃ] に 相談[そうだん]できる。: These days you can consult a doctor without leaving home.
    exercises:
      - choose:
          彼[かれ] は 生[う]まれ<ながら に> 聴覚[ちょうかく] に 障害[しょうがい] が ある。: He has had a hearing disability from birth.
        wrong:
          つつ: つつ marks an action in progress, and birth is not one.
          がち に: がち means "prone to".
      - choose:
          昔[むかし] <ながら の> 遊[あそ]び で、場[ば] が 和[なご]んだ。: A game unchanged from the old days lightened the mood.
        wrong:
          だらけ の: だらけ means "covered in".
          次第[しだい] の: 次第[しだい] means "depending on".
      - spot:
          母[はは] は 涙[なみだ] <ながら> に 礼[れい] を 言[い]った。: My mother thanked them in tears.
        error: つつ
        why: つつ cannot follow a noun. The set phrase is 涙[なみだ] ながら に.
      - order:
          ここ には <昔[むかし] / ながら / の / 商店街[しょうてんがい]> が 残[のこ]って いる。: A shopping street just as it was in the old days survives here.
  tomo-naku:
    means: without really meaning to | tanpa sengaja; entah | ရည်ရွယ်ချက်မရှိဘဲ
    formation: dictionary form + とも なく, とも なし に; question word (+ particle) + とも なく
    explain: After a verb such as 見[み]る or 聞[き]く, とも なく says that you do it idly, without intending to. The same verb is often repeated. After a question word it means that the source or time cannot be pinned down.
    mistake:
      wrong: 見[み]る とも なく、記録[きろく] を 真剣[しんけん] に 調[しら]べた。
      right: 見[み]る とも なく、窓[まど] の 外[そと] を 見[み]て いた。
      why: とも なく is for idle actions, not careful ones.
    neighbour:
      〜こと なく: こと なく means that the action is not done. With とも なく it is done, but absent-mindedly.
    examples:
      - 青木[あおき] さん は 見[み]る <とも なく> 山[やま] の ほう を 見[み]て いた。: Mr Aoki was gazing idly towards the mountain.
      - 聞[き]く <とも なく> 聞[き]いて いた ラジオ から、懐[なつ]かしい 歌[うた] が 流[なが]れた。: An old favourite came on the radio I was half listening to.
      - 三時[さんじ] に なる と、誰[だれ] から <とも なく> 食堂[しょくどう] に 集[あつ]まって くる。: At three, with nobody in particular leading, they gather in the dining room.
    exercises:
      - choose:
          どこ から <とも なく>、いい におい が して きた。: A good smell came drifting from somewhere or other.
        wrong:
          と いって: から と いって means "just because".
          に して は: に して は means "considering".
      - choose:
          考[かんが]える <とも なく>、故郷[こきょう] の こと を 考[かんが]えて いた。: Without meaning to, I was thinking about home.
        wrong:
          べく: べく shows a firm purpose.
          かたわら: かたわら joins two long-term occupations.
      - type:
          雑誌[ざっし] を <読[よ]む> とも なく めくって いた。: I was leafing through a magazine without really reading it.
        from: 読[よ]みます
        why: とも なく follows the dictionary form.
      - order:
          祖母[そぼ] は <誰[だれ] に / 言[い]う / とも / なく>、「ありがとう」 と 言[い]った。: Grandma said "thank you", to nobody in particular.
  ni-kakawaru:
    means: affecting (something vital) | menyangkut | …ကို ထိခိုက်နိုင်တဲ့
    forms: かかわる
    formation: noun + に かかわる
    explain: に かかわる says that something has a serious effect on a thing of great value, such as life, honour or trust. It can end a sentence or come before a noun like 問題[もんだい].
    mistake:
      wrong: 脱水[だっすい] は 命[いのち] を かかわる。
      right: 脱水[だっすい] は 命[いのち] に かかわる。
      why: What is at stake takes に.
    neighbour:
      〜に かかわらず: に かかわらず means "regardless of". に かかわる means that much is at stake.
    examples:
      - 高齢者[こうれいしゃ] の 脱水[だっすい] は 命[いのち] <に かかわる>。: Dehydration in the elderly can be a matter of life and death.
      - トイレ の 介助[かいじょ] は 自尊心[じそんしん] <に かかわる> こと だ。: Help with the toilet touches on a person's self-respect.
      - 事故[じこ] を 隠[かく]せば、施設[しせつ] の 信用[しんよう] <に かかわる>。: Hiding an accident would put the home's reputation at stake.
    exercises:
      - choose:
          薬[くすり] の 間違[まちが]い は 命[いのち] <に かかわる> 問題[もんだい] だ。: A medication error is a problem that puts life at risk.
        wrong:
          に かかわらず: This means "regardless of life".
          に すぎない: に すぎない means "no more than".
      - choose:
          これ は 娘[むすめ] の 将来[しょうらい] <に かかわる> 決定[けってい] だ。: This is a decision that affects my daughter's future.
        wrong:
          に 代[か]わる: に 代[か]わる means "replacing".
          に 限[かぎ]る: に 限[かぎ]る means "is best" or "limited to".
      - spot:
          個人[こじん] の 名誉[めいよ] <に> かかわる 話[はなし] は、外[そと] で しないで ください。: Please do not discuss outside anything that affects a person's good name.
        error: で
        why: かかわる takes に.
      - order:
          幸[さいわ]い、<命[いのち] / に / かかわる / けが> ではなかった。: Fortunately it was not a life-threatening injury.
  nashi-ni:
    means: without (what is normally needed) | tanpa | …မရှိဘဲ
    forms: なし
    formation: noun + なし に; dictionary form + こと なし に
    explain: なし に says that something is done without a step that would normally come first, such as permission or notice. With は and a negative, it says that the thing is impossible without it.
    mistake:
      wrong: 許可[きょか] を なし に 外出[がいしゅつ]した。
      right: 許可[きょか] なし に 外出[がいしゅつ]した。
      why: なし follows the noun directly, with no を.
    neighbour:
      〜抜[ぬ]き で: 抜[ぬ]き で leaves out a usual ingredient on purpose. なし に often blames the lack of something required.
    examples:
      - 本人[ほんにん] の 同意[どうい] <なし に>、部屋[へや] を 変[か]えて は いけない。: You must not change someone's room without their consent.
      - 祖父[そふ] は 何[なん] の 兆候[ちょうこう] も <なし に> 倒[たお]れた。: My grandfather collapsed without any warning sign.
      - 家族[かぞく] の 協力[きょうりょく] <なし に> は、家[いえ] で の 介護[かいご] は 難[むずか]しい。: Without the family's help, care at home is difficult.
    exercises:
      - choose:
          ノック <なし に> 部屋[へや] に 入[はい]らないで ください。: Please do not enter a room without knocking.
        wrong:
          ない で: ないで follows a verb, not a noun.
          ず に: ずに attaches to a verb's ない stem.
      - choose:
          対話[たいわ] <なし に> は、信頼[しんらい] は 生[う]まれない。: Without dialogue, trust does not grow.
        wrong:
          ばかり に: ばかり に blames a cause that is present.
          ながら に: ながら に means "just as one is".
      - spot:
          連絡[れんらく] <なし> に 休[やす]む と、みんな が 困[こま]る。: If you take a day off without notice, everyone is in trouble.
        error: ない
        why: The form before に is なし.
      - order:
          人[ひと] は <誰[だれ] か に / 頼[たよ]る / こと / なし に は> 生[い]きられない。: People cannot live without relying on someone.
  sura:
    means: even (formal) | bahkan … pun | …တောင်မှ
    formation: noun (+ particle) + すら; person + で すら
    explain: すら picks an extreme or very basic example and leaves you to infer the rest. It is a more written さえ, most often with a negative. It replaces が and を, but follows other particles.
    mistake:
      wrong: 薬[くすり] すら 飲[の]めば、治[なお]ります。
      right: 薬[くすり] さえ 飲[の]めば、治[なお]ります。
      why: Only さえ can mean "as long as" with ば.
    neighbour:
      〜さえ: Both mean "even". さえ is more everyday, and also forms さえ〜ば.
    examples:
      - 熱[ねつ] で ぐったり して、水[みず] <すら> 飲[の]めない。: She is limp with fever and cannot even drink water.
      - 家族[かぞく] に <すら> 言[い]えない 悩[なや]み も ある。: There are worries you cannot tell even your family.
      - ベテラン の 看護師[かんごし] で <すら>、その 兆候[ちょうこう] に 気[き]づかなかった。: Even the veteran nurse failed to notice the sign.
    exercises:
      - choose:
          疲[つか]れて、着替[きが]える こと <すら> おっくう だ。: I am so tired that even changing my clothes is too much effort.
        wrong:
          しか: しか means "only" and needs a negative.
          ずつ: ずつ means "each".
      - choose:
          父[ちち] は 自分[じぶん] の 名前[なまえ] <すら> 書[か]けなく なった。: My father can no longer write even his own name.
        wrong:
          しか: This would mean that his name is all he can write.
          ばかり: ばかり means "nothing but".
      - spot:
          忙[いそが]しくて、座[すわ]る 暇[ひま] <すら> ない。: I am so busy that I don't even have time to sit down.
        error: がすら
        why: すら replaces が rather than following it.
      - order:
          腰[こし] が 痛[いた]くて、<立[た]つ / こと / すら / できない>。: My back hurts so much that I cannot even stand.
  soba-kara:
    means: no sooner … than (again and again) | baru saja …, sudah … lagi | …ပြီးတာနဲ့ ချက်ချင်း ပြန်ပြန်
    formation: dictionary form or た form + そば から
    explain: そば から says that each time you do something, it is undone straight away. It describes a repeated, usually tiresome cycle, and is not used for a single event.
    mistake:
      wrong: 昨日[きのう] 駅[えき] に 着[つ]く そば から、電車[でんしゃ] が 出[で]た。
      right: 昨日[きのう] 駅[えき] に 着[つ]いた とたん、電車[でんしゃ] が 出[で]た。
      why: A one-off event takes とたん.
    neighbour:
      〜た とたん: とたん is one sudden event. そば から happens over and over.
    examples:
      - 年[とし] の せい か、聞[き]いた <そば から> 名前[なまえ] を 忘[わす]れる。: Perhaps it's my age, but I forget names as fast as I hear them.
      - 拭[ぬぐ]う <そば から> 汗[あせ] が 流[なが]れて くる。: The sweat pours down as fast as I wipe it away.
      - 布団[ふとん] を 掛[か]ける <そば から>、足[あし] で 落[お]として しまう。: Every time I put the quilt over him, he kicks it straight off.
    exercises:
      - choose:
          片付[かたづ]ける <そば から>、孫[まご] が おもちゃ を 出[だ]す。: As fast as I tidy up, my grandchild gets the toys out again.
        wrong:
          べく: べく means "in order to".
          まで も なく: まで も なく means "with no need to".
      - choose:
          庭[にわ] を 掃[は]く <そば から>、葉[は] が 落[お]ちて くる。: No sooner do I sweep the garden than more leaves fall.
        wrong:
          とも なく: とも なく means "idly".
          こと なし に: こと なし に means "without doing".
      - spot:
          給料[きゅうりょう] を <もらう> そば から 使[つか]って しまう。: I spend my pay as fast as I get it.
        error: もらって
        why: そば から follows the dictionary or た form.
      - order:
          おにぎり は <作[つく]る / そば / から> 売[う]れて いく。: The rice balls sell as fast as we make them.
passages:
  four-oclock:
    title: Where he was going at four | Ke mana ia pergi pukul empat | မနက်လေးနာရီမှာ သူသွားချင်တဲ့နေရာ
    lines:
      - ¶ 青木[あおき] さん が 夜明[よあ]け 前[まえ] の 廊下[ろうか] を 頻繁[ひんぱん] に 歩[ある]く よう に なった の は、七月[しちがつ] の 初[はじ]め だった。: It was in early July that Mr Aoki began often walking the corridor before dawn.
      - 部屋[へや] に お 連[つ]れ する そば から、また 出[で]て きて しまう。: As fast as we took him back to his room, he would come out again.
      - 段差[だんさ] で よろけた こと も あり、記録[きろく] には 毎日[まいにち] 「徘徊[はいかい]」 の 二文字[ふたもじ] が 並[なら]んだ。: He had once staggered at a step, and every day the word "wandering" appeared in the records.
      - 高齢[こうれい] の 方[かた] の 転倒[てんとう] は 命[いのち] に かかわる。: A fall can be fatal for an elderly person.
      - 会議[かいぎ] では、眠[ねむ]る 薬[くすり] を 増[ふ]やす という 措置[そち] すら 検討[けんとう]された。: At our meeting, even the step of increasing his sleeping pills was considered.
      - 本人[ほんにん] の 安全[あんぜん] の ため で あり、夜勤[やきん] の 負担[ふたん] も 軽減[けいげん]できる と 言[い]われれば、反対[はんたい]する 理由[りゆう] は 見[み]つからなかった。: Told that it was for his own safety and would lighten the night shift too, I could find no reason to object.
      - ただ、部屋[へや] に 戻[もど]される とき の 困[こま]った よう な 眼差[まなざ]し が、私[わたし] は ずっと 気[き] に なって いた。: Only, the troubled look in his eyes when he was taken back to his room kept bothering me.
      - ¶ ある 夜勤[やきん] の 日[ひ]、私[わたし] は 止[と]める の を やめて、長椅子[ながいす] に 並[なら]んで 座[すわ]って みた。: On one night shift I stopped trying to stop him, and sat down beside him on the bench.
      - 青木[あおき] さん は 見[み]る とも なく 窓[まど] の 外[そと] を 見[み]ながら、「雲[くも] を 見[み]て おかない と、客[きゃく] を 登[のぼ]らせられない」 と 言[い]った。: Gazing idly out of the window, he said, "I can't take my clients up unless I've checked the clouds."
      - 七月[しちがつ] は 富士山[ふじさん] の 登山[とざん] が 始[はじ]まる 月[つき] だ。: July is the month when climbing begins on Mount Fuji.
      - ガイド だった 青木[あおき] さん は、四十年間[よんじゅうねんかん]、毎朝[まいあさ] 四時[よじ] に 空[そら] を 確[たし]かめて きた の だった。: As a guide, he had checked the sky at four every morning for forty years.
      - ¶ 私[わたし] たち は 本人[ほんにん] と 相談[そうだん]して、ベッド を 山[やま] の 見[み]える 窓[まど] の そば に 移[うつ]し、毎朝[まいあさ] の 天気[てんき] の 予想[よそう] を お願[ねが]いする こと に した。: After talking it over with him, we moved his bed to a window facing the mountain and asked him to forecast the weather each morning.
      - 今[いま] も 四時[よじ] には 目[め] を 覚[さ]ます が、部屋[へや] に 居[い]ながら に して 雲[くも] を 確[たし]かめ、その 後[あと] は 朝食[ちょうしょく] まで 熟睡[じゅくすい]して いる。: He still wakes at four, but he checks the clouds without leaving his room and then sleeps soundly until breakfast.
      - 表情[ひょうじょう] も 見違[みちが]える ほど 朗[ほが]らか に なった。: His face, too, has become so cheerful that you would hardly know him.
      - ¶ 行動[こうどう] に 名前[なまえ] を 付[つ]ける と、私[わたし] たち は それ を 理解[りかい]した と 錯覚[さっかく]する。: When we put a name to a behaviour, we have the illusion of having understood it.
      - だが、対話[たいわ] なし に 書[か]かれた あの 二文字[ふたもじ] は、青木[あおき] さん の 生[い]きがい を 見[み]えなく して いた の だ。: But that word, written down without any dialogue, had hidden from us what Mr Aoki lived for.
    questions:
      - ask: 青木[あおき] さん が 夜明[よあ]け 前[まえ] に 歩[ある]いて いた の は なぜ か。
        right: 昔[むかし] の 仕事[しごと] の とおり、天気[てんき] を 見[み]よう と した から
        wrong:
          - 薬[くすり] が 増[ふ]えて、よく 眠[ねむ]れなく なった から
          - 登山[とざん] に 備[そな]えて、足[あし] を 鍛[きた]えよう と した から
          - 夜勤[やきん] の 職員[しょくいん] と 話[はなし] を したかった から
        evidence: 11
      - ask: ベッド を 移[うつ]した 後[あと]、青木[あおき] さん は どう なった か。
        right: 四時[よじ] に 起[お]きる が、部屋[へや] を 出[で]なく なった
        wrong:
          - 朝食[ちょうしょく] まで 一度[いちど] も 起[お]きなく なった
          - 職員[しょくいん] と 一緒[いっしょ] に 廊下[ろうか] を 歩[ある]く よう に なった
          - 山[やま] や 天気[てんき] の 話[はなし] を しなく なった
        evidence: 13
      - ask: 筆者[ひっしゃ] が この 経験[けいけん] から 学[まな]んだ こと は 何[なに] か。
        right: 行動[こうどう] に 名前[なまえ] を 付[つ]けて も、理解[りかい]した こと には ならない
        wrong:
          - 記録[きろく] は できる だけ 短[みじか]い 言葉[ことば] で 書[か]く べき だ
          - 安全[あんぜん] の ため には、本人[ほんにん] の 希望[きぼう] を 断[ことわ]る こと も 必要[ひつよう] だ
          - お年寄[としよ]り には 新[あたら]しい 趣味[しゅみ] を 勧[すす]める の が よい
        evidence: 15
dialogues:
  refusing-the-bath:
    title: Why he refuses his bath | Mengapa ia menolak mandi | ရေချိုးဖို့ ဘာကြောင့် ငြင်းတာလဲ
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、今週[こんしゅう] は 二回[にかい] も お風呂[ふろ] を 断[ことわ]りました ね。どこ か 痛[いた]い んです か。: Mr Aoki, you have turned down your bath twice this week. Does something hurt?
      - (aoki) いや。ちょっと おっくう な だけ だ よ。: No. It's just a bit too much effort.
      - (ani) でも、眉間[みけん] に しわ が 寄[よ]って います よ。愚痴[ぐち] でも 何[なん] でも 聞[き]きます から。: But you are frowning. I'll listen to anything, even a grumble.
      - (aoki) 実[じつ] は な、新[あたら]しい 人[ひと] が、声[こえ] も かけず に カーテン を 開[あ]ける んだ。こっち は 裸[はだか] な のに。: The truth is, the new person opens the curtain without a word. And there I am, naked.
      - (ani) それ は 申[もう]し訳[わけ] ありません でした。断[ことわ]り なし に 開[あ]ける なんて、自尊心[じそんしん] に かかわる こと です。: I am so sorry. Opening it without asking is a matter of your self-respect.
      - (aoki) 一生懸命[いっしょうけんめい] な 子[こ] だ から、担当[たんとう] は 変[か]えないで くれ。叱[しか]って 萎縮[いしゅく]させる の も かわいそう だ。: The kid tries hard, so don't take them off my care. And it would be a shame to cow them with a scolding.
      - (ani) では、お 名前[なまえ] は 出[だ]さず に、明日[あした] の 朝[あさ]、職員[しょくいん] 全員[ぜんいん] で 手順[てじゅん] を 確認[かくにん]します。: Then tomorrow morning all the staff will go over the procedure together, without mentioning your name.
      - (aoki) それ が いい。あんた は 気配[きくば]り が 行[い]き届[とど]いて いる な。: That's the way. You think of everything.
      - (ani) 足[あし] に むくみ が あります から、今日[きょう] は 足[あし] だけ お湯[ゆ] で 温[あたた]めましょう か。: Your feet are swollen, so shall we just warm them in hot water today?
      - (aoki) 頼[たの]む。ただし 足[あし] の 裏[うら] は だめ だ ぞ。冬[ふゆ] の 富士山[ふじさん] は 平気[へいき] でも、くすぐったい の は 我慢[がまん]できない。: Please. But not the soles. Fuji in winter I can take, but I cannot stand being tickled.
    questions:
      - ask: 青木[あおき] さん が 入浴[にゅうよく] を 拒[こば]んで いた 本当[ほんとう] の 理由[りゆう] は 何[なん] です か。
        right: 黙[だま]って カーテン を 開[あ]けられる から
        wrong:
          - 足[あし] が 痛[いた]くて 動[うご]きたくない から
          - 足[あし] の 裏[うら] を 洗[あら]われる から
          - 新[あたら]しい 職員[しょくいん] に 叱[しか]られた から
        evidence: 4
      - ask: アニ さん は 明日[あした] の 朝[あさ]、何[なに] を します か。
        right: 職員[しょくいん] みんな で やり方[かた] を 確[たし]かめる
        wrong:
          - 青木[あおき] さん の 担当者[たんとうしゃ] を 変[か]える
          - 新[あたら]しい 職員[しょくいん] を 呼[よ]んで 注意[ちゅうい]する
          - 青木[あおき] さん の 足[あし] を お湯[ゆ] で 温[あたた]める
        evidence: 7
checked: 方[かた] 九十八歳[きゅうじゅうはっさい] 後[あと] 額[ひたい] 何[なん] 四時[よじ]
